import {isGsmText} from '@counterfoil/domain/sms';
import {
  SMS_GATEWAY_TIMEOUT_MS,
  type SmsGateway,
  type SmsMessage,
} from './SmsGateway';

// Kannel refuses a message without a sender.
const DEFAULT_SENDER = 'Counterfoil';
const UCS2_CODING = '2';

/** Sends through Kannel's HTTP `sendsms` interface. */
export class KannelSmsGateway implements SmsGateway {
  constructor(
    private readonly sendSmsUrl: string,
    private readonly timeoutMs = SMS_GATEWAY_TIMEOUT_MS,
  ) {}

  async sendMessage(message: SmsMessage): Promise<void> {
    // The URL holds the password and the phone number, so errors quote neither it nor the response.
    const response = await fetch(this.createUrl(message), {
      signal: AbortSignal.timeout(this.timeoutMs),
    }).catch((error: Error) => {
      const cause = error.cause as NodeJS.ErrnoException | undefined;
      throw new Error(`Kannel did not answer: ${cause?.code ?? error.name}`);
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`Kannel answered with status ${response.status}`);
    }
  }

  private createUrl({to, text, dlt}: SmsMessage): URL {
    const url = new URL(this.sendSmsUrl);
    const query = url.searchParams;
    query.set('from', dlt?.senderId ?? query.get('from') ?? DEFAULT_SENDER);
    query.set('to', to);
    query.set('text', text);
    query.set('charset', 'UTF-8');
    if (!isGsmText(text)) {
      query.set('coding', UCS2_CODING);
    }
    if (dlt) {
      query.set(
        'meta-data',
        `?smpp?entity_id=${dlt.entityId}&template_id=${dlt.templateId}`,
      );
    }
    return url;
  }
}
