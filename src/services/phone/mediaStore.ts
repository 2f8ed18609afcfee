import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import type {MediaItem} from '@contracts/mediaCatalog';

import bundledCatalog from '../../../media/catalog.json';
import {DownloadError} from '../DownloadError';
import type {DownloadOptions, MediaStore} from '../types';
import {createDirectory, deleteTemporaryEntry, writeJsonFile} from './files';
import {mergeInstalledItems, parseCatalog} from './mediaCatalog';
import {
  hasSpaceFor,
  transferFile,
  verifyFile,
  type MediaSource,
} from './mediaTransfer';

/** The catalog of the last refresh. */
const CATALOG_PATH = 'catalog.json';
/** The catalog entries of the downloaded files, in the catalog's format. */
const MANIFEST_PATH = 'installed.json';

// Paths are resolved on each use because iOS moves the app's directory on an update.
function getMediaFile(relativePath: string): File {
  return new File(Paths.document, 'media', relativePath);
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

/** Returns null when the file is missing or invalid. */
function readSavedItems(relativePath: string): MediaItem[] | null {
  try {
    return parseCatalog(JSON.parse(getMediaFile(relativePath).textSync()));
  } catch {
    return null;
  }
}

function listInstalledItems(): MediaItem[] {
  return (readSavedItems(MANIFEST_PATH) ?? []).filter(
    item => getMediaFile(item.remotePath).exists,
  );
}

function listItems(): MediaItem[] {
  const catalogItems =
    readSavedItems(CATALOG_PATH) ?? parseCatalog(bundledCatalog);
  return mergeInstalledItems(catalogItems, listInstalledItems());
}

async function refreshCatalog(source: MediaSource) {
  try {
    const catalog = await source.fetchCatalog();
    parseCatalog(catalog);
    writeJsonFile(getMediaFile(CATALOG_PATH), catalog);
  } catch (error) {
    throw new DownloadError('network', CATALOG_PATH, error);
  }
}

// The manifest is written first: an entry without a file is ignored, so a kill in between is safe.
function installFile(item: MediaItem, verifiedFile: File) {
  const otherItems = listInstalledItems().filter(
    ({remotePath}) => remotePath !== item.remotePath,
  );
  writeJsonFile(getMediaFile(MANIFEST_PATH), {
    version: 1,
    items: [...otherItems, item],
  });
  const file = getMediaFile(item.remotePath);
  createDirectory(file.parentDirectory);
  verifiedFile.moveSync(file, {overwrite: true});
}

async function downloadItem(
  source: MediaSource,
  item: MediaItem,
  options: DownloadOptions,
) {
  const {remotePath} = item;
  function throwIfCancelled() {
    if (options.signal.aborted) {
      throw new DownloadError('cancelled', remotePath);
    }
  }

  throwIfCancelled();
  if (!hasSpaceFor(item)) {
    throw new DownloadError('diskFull', remotePath);
  }
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  try {
    createDirectory(directory);
    const temporaryFile = new File(directory, 'download.tmp');
    await transferFile(source, item, temporaryFile, options);
    if (!(await verifyFile(temporaryFile, item))) {
      throw new DownloadError('corrupt', remotePath);
    }
    throwIfCancelled();
    installFile(item, temporaryFile);
  } catch (error) {
    // The native error has no code for a full disk, so the free space decides the reason.
    throw error instanceof DownloadError
      ? error
      : new DownloadError(
          hasSpaceFor(item) ? 'network' : 'diskFull',
          remotePath,
          error,
        );
  } finally {
    deleteTemporaryEntry(directory);
  }
}

export function createMediaStore(source: MediaSource): MediaStore {
  // Removes the partial downloads of a killed process.
  deleteTemporaryEntry(getTemporaryDirectory());

  return {
    async list(options) {
      if (options?.shouldRefresh) {
        await refreshCatalog(source);
      }
      return listItems();
    },
    async download(remotePath, options) {
      const item = listItems().find(
        candidate => candidate.remotePath === remotePath,
      );
      if (!item) {
        throw new DownloadError(
          'network',
          remotePath,
          new Error('remotePath is not in the catalog'),
        );
      }
      await downloadItem(source, item, options);
    },
    async localPath(remotePath) {
      const file = getMediaFile(remotePath);
      return file.exists ? file.uri : null;
    },
    async remove(remotePath) {
      const file = getMediaFile(remotePath);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
