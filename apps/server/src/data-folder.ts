/** The bundled lists. The built server also stands one folder deep, beside its own `data`. */
export const DATA_FOLDER = new URL('../data/', import.meta.url);
