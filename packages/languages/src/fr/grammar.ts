/** "à Lyon", but "au Havre" and "aux Sables-d’Olonne". */
export const inTown = (name: string) => `à ${name}`.replace(/^à Le /, 'au ').replace(/^à Les /, 'aux ');

/** "de Lyon", but "d’Amiens", "du Havre" and "des Sables-d’Olonne". */
export const ofTown = (name: string) =>
  `de ${name}`
    .replace(/^de Le /, 'du ')
    .replace(/^de Les /, 'des ')
    .replace(/^de (?=[AÂEÉÈIÎOU])/, 'd’');
