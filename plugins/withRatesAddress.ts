import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

function requireAddress<Config>(config: Config): Config {
  if (!/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_RATES_URL)) {
    throw new Error('Set EXPO_PUBLIC_RATES_URL to the https address of the rates server.');
  }
  return config;
}

/** Refuses to write a release project that could never fetch exchange rates. */
const withRatesAddress: ConfigPlugin = config =>
  withInfoPlist(withAndroidManifest(config, requireAddress), requireAddress);

export default withRatesAddress;
