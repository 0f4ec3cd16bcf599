/** `name` is a town's name as listed. It cannot be inflected, so phrase around it. */
export const places = {
  welcome: 'The weather where you are',
  whyLocation: 'Allow precise location to get your forecast and the nearest webcam.',
  locationPrivacy:
    'Your position is rounded to about a kilometre before it leaves this device, and is never linked to you.',
  choose: 'Choose a place',
  title: 'Places',
  search: 'Search for a place',
  clear: 'Clear the search',
  searchFailed: 'Could not search',
  notFound: 'No place found',
  notFoundHint: 'Check the spelling, or try a larger town nearby.',
  useMyLocation: 'Use my location',
  locating: 'Finding your location…',
  /** Names a position outside any town. */
  near: (name: string) => `Near ${name}`,
  approximate: 'Your location is approximate, so the forecast and webcam may be less exact.',
  locationProblems: {
    denied: 'Location access is off. Allow it in settings, or search for a place.',
    unasked: 'Allow location to see the weather where you are now.',
    lost: 'Your location could not be found. Check that location is on, or search for a place.',
  },
  /** Headings over lists of places. */
  saved: 'Saved',
  recent: 'Recent',
  noneSaved: 'No saved places yet',
  noneSavedHint: 'Tap the star beside a place to keep its weather here, even offline.',
  listFull: 'Your list is full. Remove a place to save another.',
  edit: 'Edit',
  done: 'Done',
  /** These five name buttons for screen readers. */
  save: (name: string) => `Save ${name}`,
  remove: (name: string) => `Remove ${name}`,
  moveUp: (name: string) => `Move ${name} up`,
  moveDown: (name: string) => `Move ${name} down`,
  share: (name: string) => `Share ${name}`,
  removed: (name: string) => `${name} removed`,
  linkCopied: 'Link copied',
};
export type PlacesPhrases = typeof places;
