import type {DeviceLock} from '@/services/types';

export class FakeDeviceLock implements DeviceLock {
  isEnrolled = true;
  shouldAccept = true;
  promptMessages: string[] = [];

  isAvailable = async () => this.isEnrolled;

  authenticate = async (promptMessage: string) => {
    this.promptMessages.push(promptMessage);
    return this.isEnrolled && this.shouldAccept;
  };
}
