import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pickers } from '../../src/device/pickers';
import { disk } from '../fakes/fakeFileSystem';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => jest.requireActual('../fakes/fakeFileSystem'));

const SOURCES = [
  ['camera', launchCameraAsync],
  ['photos', launchImageLibraryAsync],
  ['files', getDocumentAsync],
];

beforeEach(() => {
  disk.clear();
  requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
    status: 'granted',
    canAskAgain: true,
  });
});

test.each(SOURCES)('%s: a file with no name or type is still picked', async (source, launch) => {
  disk.set('file:///a', 2048);
  launch.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });
  expect(await pickers.pick(source)).toEqual({
    kind: 'picked',
    file: { uri: 'file:///a', name: null, mime: null, bytes: 2048 },
  });
});

test.each(SOURCES)('%s: cancelling is an outcome', async (source, launch) => {
  launch.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pick(source)).toEqual({ kind: 'cancelled' });
});

test.each(SOURCES)('%s: a failure is an outcome', async (source, launch) => {
  launch.mockRejectedValue(new Error('Not available'));
  expect(await pickers.pick(source)).toEqual({ kind: 'failed' });
});

test('a refused camera is an outcome', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'denied',
    canAskAgain: false,
  });
  expect(await pickers.pick('camera')).toEqual({ kind: 'refused' });
});

test('removes the pickers’ copies and nothing else', async () => {
  [
    'Caches/ImagePicker',
    'Caches/ImagePicker/a.jpg',
    'Caches/fonts',
    'tmp',
    'tmp/com.almaway.app-Inbox',
    'tmp/com.almaway.app-Inbox/b.pdf',
  ].forEach(path => disk.set(`file:///app/${path}`, 1));
  await pickers.removeCopies();
  expect([...disk.keys()]).toEqual(['file:///app/Caches/fonts', 'file:///app/tmp']);
});
