import {createHash} from 'node:crypto';
import {renameSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {
  createFile,
  Directory,
  File,
  listFilePaths,
  Paths,
} from '@test/fakes/expoFileSystem';

import {httpMediaSource} from './httpMediaSource';
import {createMediaStore} from './mediaStore';
import {STALL_TIMEOUT_MS} from './mediaTransfer';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('../../../media/catalog.json', () => ({version: 1, items: []}));

const CONTENT = 'topic data';
const ITEM = {
  kind: 'topics',
  id: 'nave',
  title: 'Topics',
  remotePath: 'topics/nave.sqlite',
  sizeBytes: CONTENT.length,
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
  credit: 'Public domain',
};
const PATHS_BEFORE_DOWNLOAD = ['document/media/catalog.json'];

let store;

function refreshCatalog(items) {
  fetch.mockResolvedValueOnce(
    new Response(JSON.stringify({version: 1, items})),
  );
  return store.list({shouldRefresh: true});
}

function serveFile(content) {
  File.downloadFileAsync.mockImplementation(
    async (_url, file, {onProgress}) => {
      file.write(content);
      onProgress({bytesWritten: content.length / 2});
      onProgress({bytesWritten: content.length});
    },
  );
}

/** Serves the first byte and never finishes. Returns a promise of the native call's options. */
function servePartialFile() {
  return new Promise(resolve => {
    File.downloadFileAsync.mockImplementation((_url, file, options) => {
      file.write(CONTENT[0]);
      resolve(options);
      return new Promise(() => {});
    });
  });
}

/** Makes call number `callNumber` of `prototype[methodName]` throw. */
function injectFault(prototype, methodName, callNumber = 1) {
  const method = prototype[methodName];
  const spy = jest.spyOn(prototype, methodName);
  spy.mockImplementation(function (...args) {
    if (spy.mock.calls.length === callNumber) {
      throw new Error(`${methodName} failed`);
    }
    return method.apply(this, args);
  });
}

function downloadItem({
  signal = new AbortController().signal,
  onProgress = jest.fn(),
} = {}) {
  return store.download(ITEM.remotePath, {signal, onProgress});
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  process.env.EXPO_PUBLIC_MEDIA_URL = 'https://media.example/horeb/';
  globalThis.fetch = jest.fn();
  store = createMediaStore(httpMediaSource);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('list', () => {
  it('returns the bundled catalog without a request', async () => {
    expect(await store.list()).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('returns the refreshed catalog after a restart', async () => {
    await refreshCatalog([ITEM]);
    expect(await createMediaStore(httpMediaSource).list()).toEqual([ITEM]);
  });

  it('skips an item of an unknown kind', async () => {
    expect(await refreshCatalog([{kind: 'video'}, ITEM])).toEqual([ITEM]);
  });

  it('keeps the saved catalog when the response is invalid', async () => {
    await refreshCatalog([ITEM]);
    await expect(
      refreshCatalog([{...ITEM, remotePath: '../SQLite/horeb.db'}]),
    ).rejects.toThrow('remotePath');
    expect(await store.list()).toEqual([ITEM]);
  });

  it('keeps the saved catalog when the new one cannot be written', async () => {
    await refreshCatalog([ITEM]);
    injectFault(File.prototype, 'write');
    await expect(refreshCatalog([])).rejects.toThrow('write failed');
    expect(await store.list()).toEqual([ITEM]);
  });

  it('names the status of a failed refresh', async () => {
    fetch.mockResolvedValue(new Response('', {status: 404}));
    await expect(store.list({shouldRefresh: true})).rejects.toThrow(
      'GET https://media.example/horeb/catalog.json returned status 404',
    );
  });

  it('aborts a refresh that gets no response', async () => {
    fetch.mockImplementation(
      (_url, {signal}) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );
    const refresh = store.list({shouldRefresh: true});
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await expect(refresh).rejects.toMatchObject({reason: 'network'});
  });

  it('falls back to the bundled catalog when the saved one is damaged', async () => {
    createFile(Paths.document, 'media/catalog.json', '{"version":');
    expect(await store.list()).toEqual([]);
  });
});

describe('download', () => {
  beforeEach(() => refreshCatalog([ITEM]));

  it('installs the verified file', async () => {
    serveFile(CONTENT);
    await downloadItem();
    expect(new File(await store.localPath(ITEM.remotePath)).textSync()).toBe(
      CONTENT,
    );
  });

  it('requests remotePath under EXPO_PUBLIC_MEDIA_URL', async () => {
    serveFile(CONTENT);
    await downloadItem();
    expect(File.downloadFileAsync.mock.calls[0][0]).toBe(
      'https://media.example/horeb/topics/nave.sqlite',
    );
  });

  it('reports progress as a fraction of sizeBytes', async () => {
    const onProgress = jest.fn();
    serveFile(CONTENT);
    await downloadItem({onProgress});
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it.each([
    ['truncated', CONTENT.slice(1)],
    ['oversized', CONTENT.repeat(3)],
    ['altered', CONTENT.toUpperCase()],
  ])('discards a file that is %s', async (_description, content) => {
    serveFile(content);
    await expect(downloadItem()).rejects.toMatchObject({reason: 'corrupt'});
    expect(listFilePaths()).toEqual(PATHS_BEFORE_DOWNLOAD);
  });

  it('discards the partial file when the connection fails', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => {
      file.write(CONTENT[0]);
      throw new Error('connection reset');
    });
    await expect(downloadItem()).rejects.toMatchObject({reason: 'network'});
    expect(listFilePaths()).toEqual(PATHS_BEFORE_DOWNLOAD);
  });

  it('aborts the transfer after STALL_TIMEOUT_MS without progress', async () => {
    const started = servePartialFile();
    const download = downloadItem();
    const {signal} = await started;
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await expect(download).rejects.toMatchObject({reason: 'stalled'});
    expect(signal.aborted).toBe(true);
  });

  it('does not time out while bytes arrive', async () => {
    const started = servePartialFile();
    downloadItem();
    const {signal, onProgress} = await started;
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    onProgress({bytesWritten: 2});
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    expect(signal.aborted).toBe(false);
  });

  it('discards the partial file when cancelled', async () => {
    const controller = new AbortController();
    const started = servePartialFile();
    const download = downloadItem(controller);
    await started;
    controller.abort();
    await expect(download).rejects.toMatchObject({reason: 'cancelled'});
    expect(listFilePaths()).toEqual(PATHS_BEFORE_DOWNLOAD);
  });

  it('discards the partial file of a killed process at the next launch', async () => {
    const started = servePartialFile();
    downloadItem();
    await started;
    createMediaStore(httpMediaSource);
    expect(listFilePaths()).toEqual(PATHS_BEFORE_DOWNLOAD);
  });

  it('installs the file of a killed download on a retry', async () => {
    const started = servePartialFile();
    downloadItem();
    await started;
    store = createMediaStore(httpMediaSource);
    serveFile(CONTENT);
    await downloadItem();
    expect(await store.localPath(ITEM.remotePath)).not.toBeNull();
  });

  it('makes no request when the disk is nearly full', async () => {
    Paths.availableDiskSpace = ITEM.sizeBytes;
    await expect(downloadItem()).rejects.toMatchObject({reason: 'diskFull'});
    expect(File.downloadFileAsync).not.toHaveBeenCalled();
  });

  it('reports diskFull when space runs out during the transfer', async () => {
    File.downloadFileAsync.mockImplementation(async () => {
      Paths.availableDiskSpace = 0;
      throw new Error('ENOSPC');
    });
    await expect(downloadItem()).rejects.toMatchObject({reason: 'diskFull'});
  });

  it('names EXPO_PUBLIC_MEDIA_URL when it is not https', async () => {
    process.env.EXPO_PUBLIC_MEDIA_URL = 'http://media.example';
    await expect(downloadItem()).rejects.toThrow(
      'EXPO_PUBLIC_MEDIA_URL must be an https URL',
    );
  });
});

describe.each([
  ['creating the temporary directory', Directory.prototype, 'create', 1],
  ['writing the temporary file', File.prototype, 'write', 1],
  ['reading the file for its checksum', File.prototype, 'bytes', 1],
  ['creating the media directory', Directory.prototype, 'create', 2],
  ['writing the manifest', File.prototype, 'write', 2],
  ['replacing the manifest', File.prototype, 'moveSync', 1],
  ['creating the destination directory', Directory.prototype, 'create', 3],
  ['moving the file into place', File.prototype, 'moveSync', 2],
])('a fault in %s', (_step, prototype, methodName, callNumber) => {
  let error;

  beforeEach(async () => {
    await refreshCatalog([ITEM]);
    serveFile(CONTENT);
    injectFault(prototype, methodName, callNumber);
    error = await downloadItem().catch(reason => reason);
  });

  it('rejects with a DownloadError that names the cause', () => {
    expect(error).toMatchObject({
      name: 'DownloadError',
      message: expect.stringContaining(`${methodName} failed`),
    });
  });

  it('leaves no copy of the file', () => {
    expect(listFilePaths().filter(path => !path.includes('.json'))).toEqual([]);
  });

  it('installs the file once on a retry', async () => {
    await downloadItem();
    expect(listFilePaths()).toEqual([
      'document/media/catalog.json',
      'document/media/installed.json',
      'document/media/topics/nave.sqlite',
    ]);
  });
});

describe('an installed file', () => {
  const NEW_VERSION = {
    ...ITEM,
    remotePath: 'topics/nave-2.sqlite',
    sha256: 'a'.repeat(64),
  };

  beforeEach(async () => {
    await refreshCatalog([ITEM]);
    serveFile(CONTENT);
    await downloadItem();
  });

  it('is found after an app update moves the document directory', async () => {
    const movedDirectory = new Directory(
      Paths.document.parentDirectory,
      'moved',
    );
    renameSync(
      fileURLToPath(Paths.document.uri),
      fileURLToPath(movedDirectory.uri),
    );
    jest.replaceProperty(Paths, 'document', movedDirectory);

    expect(await store.localPath(ITEM.remotePath)).toBe(
      `${movedDirectory.uri}/media/topics/nave.sqlite`,
    );
  });

  it('has no local path after remove', async () => {
    await store.remove(ITEM.remotePath);
    expect(await store.localPath(ITEM.remotePath)).toBeNull();
  });

  it('stays installed when remove fails', async () => {
    injectFault(File.prototype, 'delete');
    await expect(store.remove(ITEM.remotePath)).rejects.toThrow(
      'delete failed',
    );
    expect(await store.localPath(ITEM.remotePath)).not.toBeNull();
  });

  it('stays listed after the catalog drops it', async () => {
    expect(await refreshCatalog([])).toEqual([ITEM]);
  });

  it('is listed instead of its replacement', async () => {
    expect(await refreshCatalog([NEW_VERSION])).toEqual([ITEM]);
  });

  it('is superseded by its replacement after remove', async () => {
    await refreshCatalog([NEW_VERSION]);
    await store.remove(ITEM.remotePath);
    expect(await store.list()).toEqual([NEW_VERSION]);
  });
});
