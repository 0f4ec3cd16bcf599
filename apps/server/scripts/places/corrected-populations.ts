/**
 * Towns to which GeoNames gives no people, or their whole district's.
 * Model-written round figures, by GeoNames id. They rank towns and set their reach, and are never shown.
 */
export const CORRECTED_POPULATIONS: Record<number, number> = {
  1254745: 95_000,
  1261162: 37_000,
  1270926: 13_000,
  1678836: 265_000,
  12165956: 53_000,
};
