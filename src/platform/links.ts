import type {Unsubscribe} from './subscription';

export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
