import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { VAULT_FOLDER } from '../src/constants/vault';

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do.
 */
const withExtractionRules: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const END_OF_LAUNCH =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUDE_VAULT = `var vault = URL.documentsDirectory.appendingPathComponent("${VAULT_FOLDER}", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: vault, withIntermediateDirectories: true)
    try? vault.setResourceValues(notBackedUp)

    `;

/** On iOS, AsyncStorage excludes itself from backups, which leaves the vault folder. */
const withVaultExcluded: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    const contents = mod.modResults.contents.replace(EXCLUDE_VAULT, '');
    if (!contents.includes(END_OF_LAUNCH))
      throw new Error('The AppDelegate has changed, so the vault cannot be excluded from backups.');
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, EXCLUDE_VAULT + END_OF_LAUNCH);
    return mod;
  });

/** Keeps personal data out of cloud backups and phone-to-phone transfers. */
const withoutBackups: ConfigPlugin = config =>
  withVaultExcluded(withRulesInManifest(withExtractionRules(config)));

export default withoutBackups;
