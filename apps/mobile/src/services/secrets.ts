export const SESSION_KEY = 'v1.session';

/** One small record that is kept where other apps, and backups, cannot read it. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  /** Reports that another tab of the browser has written it. */
  watch?(listener: () => void): void;
}
