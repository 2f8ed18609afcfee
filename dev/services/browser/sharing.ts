import {captureRef} from 'react-native-view-shot';

import type {PickedFile, Sharing} from '@/services/types';

function downloadFile(fileName: string, url: string) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

function downloadText(fileName: string, text: string) {
  downloadFile(fileName, URL.createObjectURL(new Blob([text])));
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {sizeBytes: file.size, readText: () => file.text(), release() {}}
          : null,
      );
    };
    input.click();
  });
}

/** Sharing saves a download. */
export const sharing: Sharing = {
  shareText: async text => downloadText('horeb.txt', text),
  shareJsonFile: async (fileName, json) => downloadText(fileName, json),
  shareImage: async viewRef =>
    downloadFile(
      'horeb.png',
      await captureRef(viewRef, {format: 'png', result: 'data-uri'}),
    ),
  pickFile,
};
