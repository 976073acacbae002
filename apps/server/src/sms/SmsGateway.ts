export const SMS_GATEWAY_TIMEOUT_MS = 10_000;

/** An attempt without a result after this long belongs to a server that was killed. */
export const SMS_ATTEMPT_LEASE_MS = SMS_GATEWAY_TIMEOUT_MS + 5000;

export interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  text: string;
  /** Absent, the operator's sender is used. */
  dlt?: {senderId: string; entityId: string; templateId: string};
}

export interface SmsGateway {
  /**
   * Resolves once the gateway has accepted the message, which does not prove delivery.
   * Otherwise it rejects within SMS_GATEWAY_TIMEOUT_MS, with a message that is safe to log.
   */
  sendMessage(message: SmsMessage): Promise<void>;
}
