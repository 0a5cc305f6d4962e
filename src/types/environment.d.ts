declare namespace NodeJS {
  interface ProcessEnv {
    /** The rates server's address. app.config.ts refuses a release build without it. */
    EXPO_PUBLIC_RATES_URL: string;
  }
}
