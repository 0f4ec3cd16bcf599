const THUNDERSTORM = 95;

const CODES = new Map(
  Object.entries({
    clearsky: 0,
    fair: 1,
    partlycloudy: 2,
    cloudy: 3,
    fog: 45,
    lightrain: 61,
    rain: 63,
    heavyrain: 65,
    lightsleet: 68,
    sleet: 69,
    heavysleet: 69,
    lightsnow: 71,
    snow: 73,
    heavysnow: 75,
    lightrainshowers: 80,
    rainshowers: 81,
    heavyrainshowers: 82,
    lightsleetshowers: 83,
    sleetshowers: 84,
    heavysleetshowers: 84,
    lightsnowshowers: 85,
    snowshowers: 86,
    heavysnowshowers: 86,
  }),
);

/** The WMO code of a symbol such as `lightrainshowers_day`. */
export function codeOfSymbol(symbol = ''): number | null {
  const [weather = ''] = symbol.split('_');
  return weather.endsWith('andthunder') ? THUNDERSTORM : (CODES.get(weather) ?? null);
}
