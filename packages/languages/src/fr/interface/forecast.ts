import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Changer de lieu',
  refresh: 'Actualiser les prévisions',
  updated: (time) => `Mis à jour à ${time}`,
  altitude: (height) => `Altitude\u00a0: ${height}`,
  savedAt: (time) => `Prévisions enregistrées à ${time}`,
  savedOn: (date, time) => `Prévisions enregistrées le ${date} à ${time}`,
  failed: 'Impossible de charger les prévisions',
  expired: 'Les prévisions enregistrées ont expiré',

  comma: ', ',
  feelsLike: 'Ressenti',
  humidity: 'Humidité',
  wind: 'Vent',
  gusts: 'Rafales',
  precipitation: 'Précipitations',
  high: 'Maximale',
  low: 'Minimale',
  chance: 'Risque de précipitations',
  force: 'Vent de force',

  week: 'Prévisions à 7 jours',
  shortToday: 'Auj.',
  restOfToday: 'Reste de la journée',
  hours: 'Heure par heure',
  noHours: 'Pas de prévisions horaires pour ce jour.',
  dry: 'Temps sec',
  allDay: 'toute la journée',
  mainly: (condition, span) => `${condition}, surtout ${span}`,

  nextTwoHours: 'Dans les deux heures',
  now: 'Maint.',
  staysDry: 'Pas de pluie dans les deux heures.',
  minutes: { one: '# minute', other: '# minutes' },
  rain: {
    name: 'Pluie',
    starts: (minutes) => `Pluie dans environ ${minutes}.`,
    stops: (minutes) => `Fin de la pluie dans environ ${minutes}.`,
    continues: 'Pluie pendant les deux prochaines heures.',
  },
  snow: {
    name: 'Neige',
    starts: (minutes) => `Neige dans environ ${minutes}.`,
    stops: (minutes) => `Fin de la neige dans environ ${minutes}.`,
    continues: 'Neige pendant les deux prochaines heures.',
  },
  rainSoonMissing: 'La prévision de pluie à deux heures est indisponible pour le moment.',

  hazards: 'À surveiller',
  notOfficial: 'D’après les prévisions. Ce n’est pas une alerte officielle.',

  source: 'Données météo\u00a0:',
  derived: 'Les valeurs et pictogrammes de chaque jour sont calculés à partir de ses données horaires.',
};
