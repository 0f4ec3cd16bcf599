const UV_BANDS = ['low', 'moderate', 'high', 'veryHigh', 'extreme'] as const;
export type UvBand = (typeof UV_BANDS)[number];

/** Where the World Health Organization's bands above "low" begin. */
const BAND_STARTS = [3, 6, 8, 11];

export const uvBandOf = (index: number): UvBand =>
  UV_BANDS[BAND_STARTS.filter((start) => Math.round(index) >= start).length] ?? 'extreme';
