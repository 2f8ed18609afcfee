import type {Asset} from 'expo-asset';
import {File, type Directory} from 'expo-file-system';

export function createDirectory(directory: Directory) {
  directory.create({intermediates: true, idempotent: true});
}

/** Never throws: cleanup must not fail the operation, and the next launch repeats it. */
export function deleteTemporaryEntry(entry: File | Directory) {
  try {
    entry.delete();
  } catch {
    // The entry does not exist, or the OS holds it.
  }
}

/** Writes through a temporary file, so that a kill never leaves `file` truncated. */
export function writeJsonFile(file: File, value: unknown) {
  createDirectory(file.parentDirectory);
  const temporaryFile = new File(`${file.uri}.tmp`);
  temporaryFile.write(JSON.stringify(value));
  temporaryFile.moveSync(file, {overwrite: true});
}

export async function copyAsset(asset: Asset, destination: File) {
  const {localUri, uri} = await asset.downloadAsync();
  await new File(localUri ?? uri).copy(destination);
}
