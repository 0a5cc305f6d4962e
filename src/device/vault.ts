import { Directory, File, Paths } from 'expo-file-system';
import { VAULT_FOLDER } from '../constants/vault';
import type { VaultFiles } from '../types/services';

const folder = new Directory(Paths.document, VAULT_FOLDER);

export const vault: VaultFiles = {
  async keep(uri, fileName) {
    folder.create({ idempotent: true });
    try {
      await new File(uri).copy(new File(folder, fileName));
    } catch (error) {
      await vault.remove(fileName);
      throw error;
    }
  },

  uriOf(fileName) {
    const file = new File(folder, fileName);
    return file.exists ? file.uri : null;
  },

  async remove(fileName) {
    const file = new File(folder, fileName);
    if (file.exists) file.delete();
  },

  // The folder itself stays, because on iOS it carries the flag that excludes it from backups.
  async removeAll() {
    if (folder.exists) folder.list().forEach(entry => entry.delete());
  },
};
