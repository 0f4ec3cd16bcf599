export interface WarningFeedRow {
  source: string;
  feed: string;
  /** When a caller last had to wait for it. */
  asked_at: Date;
}

declare module '../../platform/tables' {
  interface Tables {
    warning_feeds: WarningFeedRow;
  }
}
