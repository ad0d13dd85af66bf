// Stands in for expo-file-system, and refuses what its native code refuses.

/** Each file's bytes by its address. */
export const disk = new Map();

export const Paths = { cache: "file:///cache" };

export class Directory {
  constructor(...parts) {
    this.files = [...disk.keys()].filter((uri) => uri.startsWith(`${parts.join("/")}/`));
    this.exists = this.files.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error("The path does not exist.");
    for (const uri of this.files) disk.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = parts.join("/");
  }

  get size() {
    return disk.get(this.uri).length;
  }

  create() {
    if (disk.has(this.uri)) throw new Error("The file already exists.");
    disk.set(this.uri, Buffer.alloc(0));
  }

  write(bytes) {
    disk.set(this.uri, Buffer.from(bytes));
  }

  rename(name) {
    const bytes = disk.get(this.uri);
    this.delete();
    this.uri = this.uri.replace(/[^/]+$/, name);
    disk.set(this.uri, bytes);
  }

  async bytes() {
    return new Uint8Array(disk.get(this.uri));
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error("The path does not exist.");
  }
}
