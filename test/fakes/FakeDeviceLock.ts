import type {DeviceLock} from '@/services/types';

export class FakeDeviceLock implements DeviceLock {
  isEnrolled = true;
  shouldAccept = true;
  isPreviewHidden = false;
  promptMessages: string[] = [];

  isAvailable = async () => this.isEnrolled;

  setPreviewHidden = async (isHidden: boolean) => {
    this.isPreviewHidden = isHidden;
  };

  authenticate = async (promptMessage: string) => {
    this.promptMessages.push(promptMessage);
    return this.isEnrolled && this.shouldAccept;
  };
}
