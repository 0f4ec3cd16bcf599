/** The paths on our own domain that open a screen, in the app or else in the web build. */
export const LINKS = {
  place: '/place/:id',
  chat: '/chat',
  notifications: '/notifications',
  settings: '/settings',
  signIn: '/sign-in',
  passkeys: '/passkeys',
  deleteAccount: '/delete-account',
} as const;

/** Opens a place, on one of its days if a date is given. */
export const placeLink = (placeId: string, date?: string) =>
  LINKS.place.replace(':id', placeId) + (date ? `?date=${date}` : '');
