export interface Link {
  title: string;
  url: string;
}

/** Opens the system's share sheet or, where there is none, copies the link. */
export type ShareLink = (link: Link) => Promise<'offered' | 'copied'>;
