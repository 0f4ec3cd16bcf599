/**
 * Towns to which GeoNames gives no people or their whole district's, and resorts, which count their guests too.
 * Model-written round figures, by GeoNames id. They rank towns and set their reach, and are never shown.
 */
export const CORRECTED_POPULATIONS: Record<number, number> = {
  308988: 345_000,
  542681: 10_000,
  580939: 1000,
  1254745: 95_000,
  1261162: 37_000,
  1263967: 35_000,
  1270926: 13_000,
  1668295: 110_000,
  1670481: 195_000,
  1671971: 87_000,
  1673816: 355_000,
  1674828: 300_000,
  1677112: 210_000,
  1678836: 265_000,
  1679136: 230_000,
  1793892: 150_000,
  1799841: 30_000,
  1882056: 240_000,
  2545957: 130_000,
  2756429: 120_000,
  2776943: 1000,
  3469294: 24_000,
  7055070: 5000,
  8067334: 10_000,
  8563527: 30_000,
  8630153: 30_000,
  11612342: 32_000,
  12165956: 53_000,
};
