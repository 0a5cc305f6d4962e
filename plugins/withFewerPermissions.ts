import { withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local, so the push entitlement that expo-notifications adds is not needed. */
const withoutPush: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * expo-image-picker will not open the camera without this before Android 10, and has no use for it
 * after.
 */
const withStorageOnOldAndroidOnly: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return mod;
  });

const withFewerPermissions: ConfigPlugin = config =>
  withoutPush(withStorageOnOldAndroidOnly(config));

export default withFewerPermissions;
