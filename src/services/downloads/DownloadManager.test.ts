import {FakeDatabaseFiles} from '@test/fakes/FakeDatabaseFiles';
import {FakeMediaStore} from '@test/fakes/FakeMediaStore';
import {FakeNetwork} from '@test/fakes/FakeNetwork';

import {DownloadManager} from './DownloadManager';

let mediaStore;
let databaseFiles;
let manager;
let item;

beforeEach(() => {
  mediaStore = new FakeMediaStore(new FakeNetwork());
  databaseFiles = new FakeDatabaseFiles();
  manager = new DownloadManager({mediaStore, databaseFiles}, async () => {});
  item = mediaStore.items.find(({id}) => id === 'kjv');
});

function getTransfer() {
  return manager.transferStore.getState()[item.remotePath];
}

function countVerses() {
  return manager.databases.read('kjv', database =>
    database.getFirst('SELECT count(*) AS verseCount FROM verses'),
  );
}

describe('startDownload', () => {
  it('resolves to the URI of the installed file', async () => {
    expect(await manager.startDownload(item)).toMatch(/kjv\.sqlite$/);
  });

  it('starts one download for two calls', async () => {
    await Promise.all([
      manager.startDownload(item),
      manager.startDownload(item),
    ]);

    expect(mediaStore.downloadCalls).toHaveLength(1);
  });

  it('does not download an installed item', async () => {
    mediaStore.install(item.remotePath);

    await manager.startDownload(item);

    expect(mediaStore.downloadCalls).toEqual([]);
  });

  it('resolves to null and stores the reason of a failure', async () => {
    mediaStore.setFailure('stalled');

    expect(await manager.startDownload(item)).toBeNull();
    expect(getTransfer()).toEqual({status: 'failed', reason: 'stalled'});
  });

  it('is unaffected by the end of a download that was cancelled just before', async () => {
    mediaStore.holdDownloads();
    const cancelledDownload = manager.startDownload(item);
    manager.cancelDownload(item);

    manager.startDownload(item);
    await cancelledDownload;

    expect(getTransfer().status).toBe('downloading');
  });
});

describe('removeAllDownloads', () => {
  it('removes every installed item', async () => {
    mediaStore.items.forEach(({remotePath}) => mediaStore.install(remotePath));

    await manager.removeAllDownloads();

    expect(mediaStore.installedPaths.size).toBe(0);
  });

  it('cancels a running download', async () => {
    mediaStore.holdDownloads();
    const download = manager.startDownload(item);

    await manager.removeAllDownloads();

    expect(await download).toBeNull();
  });
});

describe('databases', () => {
  /** Makes the next open return a connection whose file has `formatVersion`. */
  function stubConnection(formatVersion) {
    const connection = {
      getFirst: async () => ({user_version: formatVersion}),
      close: jest.fn(),
    };
    databaseFiles.openDownloadedDatabase = async () => connection;
    return connection;
  }

  beforeEach(() => mediaStore.install(item.remotePath));

  it('opens a file once for concurrent reads', async () => {
    const openSpy = jest.spyOn(databaseFiles, 'openDownloadedDatabase');

    await Promise.all([countVerses(), countVerses()]);

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  it('opens the file again after a failed open', async () => {
    databaseFiles.failNextOpen();
    await expect(countVerses()).rejects.toThrow('unable to open');

    expect(await countVerses()).toEqual({
      status: 'ready',
      value: {verseCount: 31_102},
    });
  });

  it('refuses and closes a file of a newer format', async () => {
    const connection = stubConnection(2);

    expect(await countVerses()).toEqual({status: 'unsupported'});
    expect(connection.close).toHaveBeenCalled();
  });

  it('closes the connection before it removes the file', async () => {
    const connection = stubConnection(1);
    const removeSpy = jest.spyOn(mediaStore, 'remove');
    await countVerses();

    await manager.removeDownload(item);

    expect(connection.close.mock.invocationCallOrder[0]).toBeLessThan(
      removeSpy.mock.invocationCallOrder[0],
    );
  });

  it('reports notInstalled for a read that follows a removal', async () => {
    await countVerses();

    manager.removeDownload(item);

    expect(await countVerses()).toEqual({status: 'notInstalled'});
  });
});
