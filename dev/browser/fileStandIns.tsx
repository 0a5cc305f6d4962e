import { getDocumentAsync } from 'expo-document-picker';
import type { Services } from '../../src/types/services';

/** A browser has no ML Kit, so every picture reads as this made-up letter. */
const SAMPLE_LETTER = `Sample letter for the preview
Tuition   $41,200
Required fees   $1,380
Housing   $8,900
Food   $6,240
Merit Scholarship   $18,000
Direct Subsidized Loan   $3,500
Federal Work-Study   $2,400`;

const keptFiles = new Map<string, string>();

/** The browser's file dialog stands in for every picker, and kept files last until a reload. */
export const fileStandIns: Pick<Services, 'pickers' | 'vault' | 'recogniseText' | 'PdfView'> = {
  pickers: {
    async pick(source) {
      const [asset] =
        (await getDocumentAsync({ type: source === 'files' ? '*/*' : 'image/*', base64: false }))
          .assets ?? [];
      if (!asset) return { kind: 'cancelled' };
      return {
        kind: 'picked',
        file: {
          uri: asset.uri,
          name: asset.name,
          mime: asset.mimeType ?? null,
          bytes: asset.size ?? 0,
        },
      };
    },
    removeCopies: async () => {},
  },
  vault: {
    keep: async (uri, fileName) => void keptFiles.set(fileName, uri),
    uriOf: fileName => keptFiles.get(fileName) ?? null,
    remove: async fileName => void keptFiles.delete(fileName),
    removeAll: async () => keptFiles.clear(),
  },
  recogniseText: async () => SAMPLE_LETTER.split('\n').map(text => ({ text })),
  PdfView: ({ uri }) => <iframe title="Document" src={uri} style={{ flex: 1, border: 0 }} />,
};
