import {randomUUID} from 'expo-crypto';
import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {MINUTE_MS} from '@contracts/time';

import type {Sharing} from '../types';
import {createDirectory, deleteTemporaryEntry} from './files';

const FILE_FORMATS = {
  json: {encoding: 'utf8', mimeType: 'application/json', UTI: 'public.json'},
  png: {encoding: 'base64', mimeType: 'image/png', UTI: 'public.png'},
} as const;

// Android resolves shareAsync before the receiving app has read the file.
const ANDROID_RETENTION_MS = 10 * MINUTE_MS;

export function createSharing(): Sharing {
  const outgoingDirectory = new Directory(Paths.cache, 'sharing');
  // Both directories can hold private text that a killed process left behind.
  deleteTemporaryEntry(outgoingDirectory);
  deleteTemporaryEntry(new Directory(Paths.cache, 'DocumentPicker'));

  async function shareFile(
    fileName: string,
    content: string,
    format: keyof typeof FILE_FORMATS,
  ) {
    const {encoding, ...shareOptions} = FILE_FORMATS[format];
    const directory = new Directory(outgoingDirectory, randomUUID());
    try {
      createDirectory(directory);
      const file = new File(directory, fileName);
      file.write(content, {encoding});
      await shareAsync(file.uri, shareOptions);
    } catch (error) {
      deleteTemporaryEntry(directory);
      throw error;
    }
    if (Platform.OS === 'android') {
      setTimeout(() => deleteTemporaryEntry(directory), ANDROID_RETENTION_MS);
    } else {
      deleteTemporaryEntry(directory);
    }
  }

  return {
    async shareText(message) {
      await Share.share({message});
    },
    shareJsonFile: (fileName, json) => shareFile(fileName, json, 'json'),
    async shareImage(viewRef) {
      const base64 = await captureRef(viewRef, {
        format: 'png',
        result: 'base64',
      });
      await shareFile('horeb.png', base64, 'png');
    },
    async pickFile() {
      // No type filter: mail and storage apps often label a JSON file application/octet-stream.
      const {assets} = await getDocumentAsync({copyToCacheDirectory: true});
      if (!assets?.[0]) {
        return null;
      }
      const file = new File(assets[0].uri);
      return {
        sizeBytes: file.size,
        readText: () => file.text(),
        release: () => deleteTemporaryEntry(file),
      };
    },
  };
}
