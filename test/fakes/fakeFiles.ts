/** The pickers, the vault folder and what reads them. Set `pickers.next` to what is picked. */
export function fakeFiles() {
  const pickers = {
    next: {
      kind: 'picked',
      file: { uri: 'file:///cache/picked.jpg', name: null, mime: 'image/jpeg', bytes: 1000 },
    },
    copies: new Set(),
    async pick() {
      if (pickers.next.file) pickers.copies.add(pickers.next.file.uri);
      return pickers.next;
    },
    removeCopies: async () => pickers.copies.clear(),
  };

  const files = new Set();
  const vault = {
    files,
    keep: async (_uri, fileName) => void files.add(fileName),
    uriOf: fileName => (files.has(fileName) ? `file:///vault/${fileName}` : null),
    remove: async fileName => void files.delete(fileName),
    removeAll: async () => files.clear(),
  };

  return {
    pickers,
    vault,
    recogniseText: jest.fn().mockResolvedValue([]),
    PdfView: jest.fn(() => null),
  };
}
