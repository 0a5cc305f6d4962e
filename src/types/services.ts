import type { ComponentType } from 'react';
import type { TextLine } from './letter';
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

export type PickSource = 'camera' | 'photos' | 'files';

/** A picker's temporary copy. Pickers do not always report a name or a type. */
export interface PickedFile {
  uri: string;
  name: string | null;
  mime: string | null;
  bytes: number;
}

export type PickOutcome =
  { kind: 'picked'; file: PickedFile } | { kind: 'cancelled' | 'refused' | 'failed' };

export interface Pickers {
  pick(source: PickSource): Promise<PickOutcome>;
  removeCopies(): Promise<void>;
}

export interface VaultFiles {
  /** Copies a file in. If it rejects, nothing is left behind. */
  keep(uri: string, fileName: string): Promise<void>;
  /** Null if the file has gone. */
  uriOf(fileName: string): string | null;
  remove(fileName: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

/** The strongest way the phone has to check who is holding it. */
export type Enrolment = 'none' | 'passcode' | 'biometric';

export interface Biometrics {
  checkEnrolment(): Promise<Enrolment>;
  /** Shows the system prompt, with the passcode as fallback. */
  authenticate(): Promise<'passed' | 'cancelled' | 'failed'>;
}

export interface CrashReporter {
  record(error: unknown): void;
}

/** Everything outside the app that it touches. Each entry point hands in its own. */
export interface Services {
  storage: KeyValueStorage;
  rates: RatesClient;
  links: Links;
  lifecycle: Lifecycle;
  reminders: Reminders;
  pickers: Pickers;
  vault: VaultFiles;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  PdfView: ComponentType<PdfViewProps>;
  recogniseText(imageUri: string): Promise<TextLine[]>;
  hideFromAppSwitcher(isHidden: boolean): Promise<void>;
  newId(): string;
}
