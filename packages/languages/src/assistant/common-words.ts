/** What people write alike in every language. Each lexicon gets these too. */
export const commonWords = {
  topics: { uv: 'uv, uvi, u v', air: 'aqi, pm(| )(2.5|10)', beaufort: 'beaufort, bft' },
  units: {
    metric: '°c, celsius',
    imperial: '°f, fahrenheit',
    degrees: '°, %',
    kmh: 'km/h, kmh, kph',
    mph: 'mph',
    ms: 'm/s',
  },
  courtesies: { agreement: 'ok, okay' },
  offTopic: `spotify, youtube, netflix, facebook, twitter, instagram, whatsapp, tiktok, amazon, wikipedia, bitcoin,
    podcast, playlist, wifi, bluetooth, wemo, roomba`,
  filler: 'alexa, siri, olly, cortana, bixby, google, (ok|okay|hey|hi) (google|siri|olly|alexa)',
};
