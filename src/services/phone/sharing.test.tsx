import {getDocumentAsync} from 'expo-document-picker';
import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';

import {
  createFile,
  File,
  listFilePaths,
  Paths,
} from '@test/fakes/expoFileSystem';

import {createSharing} from './sharing';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => btoa('pixels'),
}));

let sharedFile;

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockImplementation(async (uri, {mimeType}) => {
    const file = new File(uri);
    sharedFile = {name: file.name, text: file.textSync(), mimeType};
  });
});

afterEach(() => jest.useRealTimers());

it('shares text through the system sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await createSharing().shareText('Psalm 23');
  expect(share).toHaveBeenCalledWith({message: 'Psalm 23'});
});

it('shares JSON under fileName', async () => {
  await createSharing().shareJsonFile('backup.json', '"ayunó 🙏"');
  expect(sharedFile).toEqual({
    name: 'backup.json',
    text: '"ayunó 🙏"',
    mimeType: 'application/json',
  });
});

it('shares a view as a PNG', async () => {
  await createSharing().shareImage({current: null});
  expect(sharedFile).toEqual({
    name: 'horeb.png',
    text: 'pixels',
    mimeType: 'image/png',
  });
});

it('keeps the file after the sheet closes only on Android, where the receiver reads it later', async () => {
  await createSharing().shareJsonFile('backup.json', '{}');
  expect(listFilePaths()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('deletes the file after the retention time', async () => {
  await createSharing().shareJsonFile('backup.json', '{}');
  jest.runAllTimers();
  expect(listFilePaths()).toEqual([]);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('no activity'));
  await expect(
    createSharing().shareJsonFile('backup.json', '{}'),
  ).rejects.toThrow('no activity');
  expect(listFilePaths()).toEqual([]);
});

it.each(['sharing', 'DocumentPicker'])(
  'empties the %s cache at launch',
  directoryName => {
    createFile(Paths.cache, `${directoryName}/backup.json`, '{}');
    createSharing();
    expect(listFilePaths()).toEqual([]);
  },
);

describe('pickFile', () => {
  function pickFileWithText(text) {
    const sharing = createSharing();
    const {uri} = createFile(Paths.cache, 'DocumentPicker/backup.json', text);
    getDocumentAsync.mockResolvedValue({canceled: false, assets: [{uri}]});
    return sharing.pickFile();
  }

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({canceled: true, assets: null});
    expect(await createSharing().pickFile()).toBeNull();
  });

  it('returns the size and text of the file', async () => {
    const file = await pickFileWithText('ayunó');
    expect([file.sizeBytes, await file.readText()]).toEqual([6, 'ayunó']);
  });

  it('deletes the copy on release', async () => {
    (await pickFileWithText('{}')).release();
    expect(listFilePaths()).toEqual([]);
  });
});
