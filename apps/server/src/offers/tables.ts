import type {
  OfferPauseReason,
  RecipientState,
} from '@counterfoil/domain/offers';
import type {SmsErrorCode} from '@counterfoil/domain/sms';

export interface OfferKey {
  storeId: string;
  offerId: string;
}

export interface OfferRow {
  storeId: string;
  id: string;
  text: string;
  message: string;
  createdBy: string;
  createdAt: string;
  pauseReason: OfferPauseReason | null;
  resumeAt: string | null;
}

export interface RecipientRow extends OfferKey {
  recipientIndex: number;
  customerId: string;
  /** The API reports "sending" as "queued". */
  state: RecipientState | 'sending';
  errorCode: SmsErrorCode | null;
  attemptedAt: string | null;
}

declare module '../database/tables' {
  interface Tables {
    offer: OfferRow;
    offerRecipient: RecipientRow;
  }
}
