import { vault } from '../../src/device/vault';
import { disk, File } from '../fakes/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/fakeFileSystem'));

const PICKED = 'file:///app/Caches/picked.pdf';

beforeEach(() => {
  disk.clear();
  disk.set(PICKED, 100);
});

test('a kept file is found again by its name', async () => {
  await vault.keep(PICKED, 'a.pdf');
  expect(vault.uriOf('a.pdf')).toBe('file:///app/Documents/vault/a.pdf');
});

test('a copy that runs out of space leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async ({ uri }) => {
    disk.set(uri, 40);
    throw new Error('No space left on device');
  });
  await expect(vault.keep(PICKED, 'a.pdf')).rejects.toThrow('No space');
  expect(vault.uriOf('a.pdf')).toBeNull();
});

test('removing a file that has already gone is not a failure', async () => {
  await expect(vault.remove('gone.pdf')).resolves.toBeUndefined();
});

test('emptying keeps the folder, which carries the no-backup flag', async () => {
  await vault.keep(PICKED, 'a.pdf');
  await vault.removeAll();
  expect([...disk.keys()]).toEqual([PICKED, 'file:///app/Documents/vault']);
});
