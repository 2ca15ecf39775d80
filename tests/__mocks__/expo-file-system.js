// An in-memory file system that throws where the native module does. It is emptied before each test.
import path from 'node:path';

const ROOT_PATHS = ['/app/documents', '/app/cache'];
const DIRECTORY = Symbol('directory');

/** Maps an absolute path to a Buffer, or to DIRECTORY. */
const entries = new Map();

beforeEach(() => {
  entries.clear();
  for (const rootPath of ROOT_PATHS) entries.set(rootPath, DIRECTORY);
});

function createDirectories(directoryPath) {
  if (entries.has(directoryPath)) return;
  if (directoryPath === '/') throw new Error('Missing permission to write outside the document and cache directories');
  createDirectories(path.posix.dirname(directoryPath));
  entries.set(directoryPath, DIRECTORY);
}

class Entry {
  constructor(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    if (!uri.startsWith('file:///')) throw new Error(`The URI must start with file:///, received "${uri}"`);
    this.path = path.posix.resolve(uri.slice('file://'.length));
  }

  get name() {
    return path.posix.basename(this.path);
  }

  get exists() {
    return entries.has(this.path);
  }

  get parentDirectory() {
    return new Directory(`file://${path.posix.dirname(this.path)}`);
  }

  delete() {
    this.readEntry();
    for (const entryPath of entries.keys()) {
      if (`${entryPath}/`.startsWith(`${this.path}/`)) entries.delete(entryPath);
    }
  }

  readEntry() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return entries.get(this.path);
  }

  createEntry(content, { intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (this.exists) this.delete();
    if (intermediates) createDirectories(this.parentDirectory.path);
    this.parentDirectory.readEntry();
    entries.set(this.path, content);
  }
}

export class File extends Entry {
  get uri() {
    return `file://${this.path}`;
  }

  get size() {
    return entries.get(this.path)?.length ?? 0;
  }

  create(options) {
    this.createEntry(Buffer.alloc(0), options);
  }

  write(content, { encoding } = {}) {
    this.createEntry(Buffer.from(content, encoding), { overwrite: true });
  }

  bytesSync() {
    return new Uint8Array(this.readEntry());
  }

  async bytes() {
    return this.bytesSync();
  }

  async base64() {
    return this.readEntry().toString('base64');
  }

  async text() {
    return this.readEntry().toString();
  }

  async move(destination, options) {
    // The native call is asynchronous, so a caller that does not await it must not see its effect.
    await Promise.resolve();
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    target.createEntry(this.readEntry(), options);
    this.delete();
    this.path = target.path;
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${this.path}/`;
  }

  create(options = {}) {
    if (!(this.exists && options.idempotent)) this.createEntry(DIRECTORY, options);
  }

  list() {
    this.readEntry();
    return [...entries]
      .filter(([entryPath]) => path.posix.dirname(entryPath) === this.path)
      .map(([entryPath, content]) => new (content === DIRECTORY ? Directory : File)(`file://${entryPath}`));
  }
}

export const Paths = { document: new Directory('file:///app/documents'), cache: new Directory('file:///app/cache') };

/** For tests: returns the URIs of all files. */
export function listFileUris() {
  return [...entries].filter(([, content]) => content !== DIRECTORY).map(([filePath]) => `file://${filePath}`);
}
