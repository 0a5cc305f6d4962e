// Every word the reader knows, in English, German, French and Dutch.

export * from './cues';
export * from './currencies';
export * from './exclusions';
export * from './fields';
export * from './time';
