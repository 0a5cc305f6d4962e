// The part of expo-file-system that the adapters use, over a map of addresses to sizes.
// As in the library, copying is asynchronous and deleting something missing throws.

export const disk = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('It does not exist');
    [...disk.keys()].filter(uri => uri.startsWith(this.uri)).forEach(uri => disk.delete(uri));
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri) ?? 0;
  }
  async copy(destination) {
    if (!this.exists) throw new Error('It does not exist');
    disk.set(destination.uri, this.size);
  }
}

export class Directory extends Entry {
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]+$/, ''));
  }
  create() {
    disk.set(this.uri, 0);
  }
  list() {
    return [...disk.keys()]
      .filter(uri => new Directory(uri).parentDirectory.uri === this.uri)
      .map(uri => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///app/Documents'),
  cache: new Directory('file:///app/Caches'),
};
