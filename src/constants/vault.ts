/** In the app's documents folder. The config plugin keeps a folder of this name out of backups. */
export const VAULT_FOLDER = 'vault';
