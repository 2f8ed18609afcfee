import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

// A mock of expo-file-system on a real temporary directory, which is emptied after each test.

const rootPath = fs.mkdtempSync(path.join(tmpdir(), 'horeb-files-'));
const DEFAULT_AVAILABLE_BYTES = 1e10;

abstract class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts
      .map(part => (typeof part === 'string' ? part : part.uri))
      .join('/');
  }

  protected get path() {
    return fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(pathToFileURL(path.dirname(this.path)).href);
  }

  delete() {
    fs.rmSync(this.path, {recursive: true});
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, {recursive: true});
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async text() {
    return this.textSync();
  }

  async bytes() {
    return fs.readFileSync(this.path);
  }

  write(content: string, options?: {encoding: BufferEncoding}) {
    fs.writeFileSync(this.path, content, options);
  }

  async copy(destination: File) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  moveSync(destination: File, options?: {overwrite: boolean}) {
    if (destination.exists && !options?.overwrite) {
      throw new Error(`Destination already exists: ${destination.uri}`);
    }
    fs.renameSync(this.path, destination.path);
    this.uri = destination.uri;
  }

  async move(destination: File) {
    this.moveSync(destination);
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(rootPath).href, 'document'),
  cache: new Directory(pathToFileURL(rootPath).href, 'cache'),
  availableDiskSpace: DEFAULT_AVAILABLE_BYTES,
};

/** Returns the sorted relative path of every file, such as `document/media/catalog.json`. */
export function listFilePaths() {
  return fs
    .readdirSync(rootPath, {recursive: true, encoding: 'utf8'})
    .filter(relativePath =>
      fs.statSync(path.join(rootPath, relativePath)).isFile(),
    )
    .sort();
}

export function createFile(
  directory: Directory,
  relativePath: string,
  text: string,
) {
  const file = new File(directory, relativePath);
  file.parentDirectory.create();
  file.write(text);
  return file;
}

beforeEach(() => {
  Paths.document.create();
  Paths.cache.create();
  Paths.availableDiskSpace = DEFAULT_AVAILABLE_BYTES;
  File.downloadFileAsync.mockReset();
});

afterEach(() => fs.rmSync(rootPath, {recursive: true}));
