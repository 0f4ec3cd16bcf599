export const AMSTERDAM = { lat: 52.37, lon: 4.89 };
export const AUCKLAND = { lat: -36.85, lon: 174.76 };
export const BERLIN = { lat: 52.52, lon: 13.41 };
export const KATHMANDU = { lat: 27.7, lon: 85.32 };
export const LONDON = { lat: 51.51, lon: -0.13 };
export const MADRID = { lat: 40.42, lon: -3.7 };
export const NEW_YORK = { lat: 40.71, lon: -74.01 };
export const OSLO = { lat: 59.91, lon: 10.75 };
export const PARIS = { lat: 48.85, lon: 2.35 };
export const TOKYO = { lat: 35.69, lon: 139.69 };
export const TORONTO = { lat: 43.7, lon: -79.4 };
export const TROMSO = { lat: 69.65, lon: 18.96 };

export const pathFor = (route, { lat, lon }) => `/${route}?lat=${lat}&lon=${lon}`;
