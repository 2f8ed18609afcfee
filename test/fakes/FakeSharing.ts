import type {PickedFile, Sharing} from '@/services/types';

export class FakeSharing implements Sharing {
  sharedTexts: string[] = [];
  sharedFiles: {fileName: string; json: string}[] = [];
  sharedImageCount = 0;
  releaseCount = 0;
  /** While set, every method rejects with it. */
  error: Error | null = null;
  private pickedFile: PickedFile | null = null;

  shareText = async (text: string) => {
    this.throwConfiguredError();
    this.sharedTexts.push(text);
  };

  shareJsonFile = async (fileName: string, json: string) => {
    this.throwConfiguredError();
    this.sharedFiles.push({fileName, json});
  };

  shareImage = async () => {
    this.throwConfiguredError();
    this.sharedImageCount += 1;
  };

  pickFile = async () => {
    this.throwConfiguredError();
    return this.pickedFile;
  };

  /** Sets the file that the user picks. Until it is called, the user cancels. */
  setPickedFile(text: string, sizeBytes = Buffer.byteLength(text)) {
    this.pickedFile = {
      sizeBytes,
      readText: async () => text,
      release: () => {
        this.releaseCount += 1;
      },
    };
  }

  private throwConfiguredError() {
    if (this.error) {
      throw this.error;
    }
  }
}
