/** What nodemailer adds to an error. A lost connection has none of it. */
export interface SmtpFailure {
  command?: string;
  responseCode?: number;
  response?: string;
}

/** RFC 3463: no such mailbox or domain, bad syntax, moved, disabled. RFC 7505: the domain takes no mail. */
const BAD_ADDRESS_STATUSES = new Set(['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.2.1', '5.1.10']);
const MAILBOX_REPLIES = new Set([550, 551, 553]);
const ENHANCED_STATUS = /^\d{3}[ -]#?([245]\.\d{1,3}\.\d{1,3})\b/;
/** A server that gives no enhanced status also answers 550 when it is us that it refuses. */
const ABOUT_THE_SENDER = /relay|auth|sender|policy|spam|block|denied|permitted|quota|full/i;

export const isBadAddressStatus = (status: string) => BAD_ADDRESS_STATUSES.has(status);

/** RFC 5321 forbids sending the same again after a 5xx. */
export const isFinal = ({ responseCode = 0 }: SmtpFailure) => responseCode >= 500;

export function isBadAddress({ command, responseCode = 0, response = '' }: SmtpFailure): boolean {
  if (command !== 'RCPT TO') return false;
  const status = ENHANCED_STATUS.exec(response)?.[1];
  if (status) return isBadAddressStatus(status);
  const withoutAddresses = response.replace(/\S+@\S+/g, '');
  return MAILBOX_REPLIES.has(responseCode) && !ABOUT_THE_SENDER.test(withoutAddresses);
}
