import type { PickedFile } from '../types/services';

export const LARGEST_FILE_MB = 50;
export const PDF = 'application/pdf';

const SHOWN_TYPES = [
  { mime: PDF, extension: 'pdf' },
  { mime: 'image/jpeg', extension: 'jpg' },
  { mime: 'image/jpeg', extension: 'jpeg' },
  { mime: 'image/png', extension: 'png' },
  { mime: 'image/heic', extension: 'heic' },
  { mime: 'image/heif', extension: 'heif' },
  { mime: 'image/webp', extension: 'webp' },
];

/** The file's type if the vault can show it, going by its name when the picker does not know. */
export function shownTypeOf({ mime, name, uri }: PickedFile) {
  return (
    SHOWN_TYPES.find(type => type.mime === mime) ??
    SHOWN_TYPES.find(({ extension }) => (name ?? uri).toLowerCase().endsWith(`.${extension}`))
  );
}

export const isTooLarge = ({ bytes }: PickedFile): boolean => bytes > LARGEST_FILE_MB * 1e6;

/** Its own name without the extension, or "Photo" when it has none. */
export const defaultNameOf = ({ name }: PickedFile): string =>
  name?.replace(/\.\w{3,4}$/, '') || 'Photo';
