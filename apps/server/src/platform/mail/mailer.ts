export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** With its angle brackets. Left out, a random one is made. */
  messageId?: string;
  headers?: Record<string, string>;
  /** Where a later bounce goes, if not to the sender. */
  envelopeFrom?: string;
  /** Someone is waiting for it, so it does not queue behind other mail. */
  urgent?: boolean;
}

/** `bad_address` is the recipient's fault alone, and `failed` any other refusal. An `unreachable` relay said nothing. */
export type MailOutcome = 'sent' | 'bad_address' | 'failed' | 'unreachable';

export interface Mailer {
  senderAddress: string;
  /** Never throws. A failure is logged, and a temporary one is retried once. */
  send(mail: Mail): Promise<MailOutcome>;
  close(): void;
}
