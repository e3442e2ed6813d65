/** Each file's bytes by its address. */
export const disk = new Map<string, Buffer>();

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

// As much of expo-file-system as the services use, for `jest.mock`.

export const Paths = { cache: 'cache' };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class Directory extends Entry {
  private contents = () => [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  create() {}
  delete = () => this.contents().forEach((uri) => disk.delete(uri));

  get exists() {
    return this.contents().length > 0;
  }
}

export class File extends Entry {
  create = () => this.write([]);
  write = (bytes) => disk.set(this.uri, Buffer.from(bytes));
  bytes = async () => disk.get(this.uri);
  copy = async (target) => target.write(disk.get(this.uri));
  delete = () => disk.delete(this.uri);

  get size() {
    return disk.get(this.uri).length;
  }

  open() {
    const handle = {
      offset: 0,
      readBytes: (length) => disk.get(this.uri).subarray(handle.offset, handle.offset + length),
      writeBytes: (bytes) => this.write([...disk.get(this.uri), ...bytes]),
      close() {},
    };
    return handle;
  }
}
