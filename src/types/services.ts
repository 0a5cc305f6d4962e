import type { Rates } from './saved';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RatesClient {
  /** Rejects when the server is slow, unreachable, refuses or sends something malformed. */
  fetchRates(base: string): Promise<Rates>;
}

export interface Links {
  openPage(url: string): void;
  openSettings(): void;
}

/** `inactive` is iOS's state under the app switcher, a call or a system prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Returns the function that stops listening. */
  subscribe(listener: (presence: Presence) => void): () => void;
}

export interface Reminder {
  deadlineId: string;
  at: Date;
  title: string;
  body: string;
}

/** Once blocked, only the system settings can grant it. */
export type ReminderAccess = 'granted' | 'canAsk' | 'blocked';

export interface Reminders {
  checkAccess(): Promise<ReminderAccess>;
  askForAccess(): Promise<void>;
  replaceAll(reminders: Reminder[]): Promise<void>;
  clearDelivered(): Promise<void>;
  /** Also reports a tap from before it was called. Returns the function that stops listening. */
  onTap(listener: (deadlineId: string) => void): () => void;
}

/** Everything outside the app that it touches. Each entry point hands in its own. */
export interface Services {
  storage: KeyValueStorage;
  rates: RatesClient;
  links: Links;
  lifecycle: Lifecycle;
  reminders: Reminders;
  newId(): string;
}
