import type {
  SmsGateway,
  SmsMessage,
} from '../../apps/server/src/sms/SmsGateway';

export class FakeSmsGateway implements SmsGateway {
  /** The messages that were accepted. */
  readonly messages: SmsMessage[] = [];
  isFailing = false;
  /** Runs before each message is accepted; it may wait or throw. */
  onMessage: (message: SmsMessage) => unknown = () => {};

  async sendMessage(message: SmsMessage) {
    await this.onMessage(message);
    if (this.isFailing) {
      throw new Error('FakeSmsGateway.isFailing is set');
    }
    this.messages.push(message);
  }

  reset() {
    this.messages.length = 0;
    this.isFailing = false;
    this.onMessage = () => {};
  }
}
