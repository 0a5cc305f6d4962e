import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { Pickers, PickOutcome } from '../types/services';

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // Otherwise a library photo stays HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

interface Asset {
  uri: string;
  name?: string;
  fileName?: string | null;
  mimeType?: string;
}

function outcomeOf({ assets }: { assets: Asset[] | null }): PickOutcome {
  if (!assets?.[0]) return { kind: 'cancelled' };
  const { uri, name, fileName, mimeType } = assets[0];
  return {
    kind: 'picked',
    file: {
      uri,
      name: name ?? fileName ?? null,
      mime: mimeType ?? null,
      bytes: new File(uri).size,
    },
  };
}

const SOURCES = {
  async camera(): Promise<PickOutcome> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted
      ? outcomeOf(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS))
      : { kind: 'refused' };
  },
  photos: async () => outcomeOf(await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS)),
  files: async () => outcomeOf(await getDocumentAsync({ type: ['application/pdf', 'image/*'] })),
};

/** Each picker has a cache folder, and iOS first puts a picked document in `tmp/<app id>-Inbox`. */
function copyFolders() {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  const inboxes = temporary.exists
    ? temporary.list().filter(({ name }) => name.endsWith('-Inbox'))
    : [];
  return [
    new Directory(Paths.cache, 'ImagePicker'),
    new Directory(Paths.cache, 'DocumentPicker'),
    ...inboxes,
  ];
}

export const pickers: Pickers = {
  pick: source => SOURCES[source]().catch(() => ({ kind: 'failed' })),
  async removeCopies() {
    for (const folder of copyFolders()) {
      if (folder.exists) folder.delete();
    }
  },
};
