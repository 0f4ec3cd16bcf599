import { simpleParser } from 'mailparser';
import { isBadAddressStatus } from '../../../platform/mail/refusals';

const STATUS_PART = /^message\/(global-)?delivery-status$/;
const FAILED = /^action[ \t]*:\s*failed\b/im;
const STATUS = /^status[ \t]*:\s*(\d\.\d{1,3}\.\d{1,3})/im;
const STATUS_IN_REPLY = /^diagnostic-code[ \t]*:\s*smtp;\s*\d{3}[ -](\d\.\d{1,3}\.\d{1,3})/im;

/** Exim gives every failure the status 5.0.0, so the reply that it quotes counts too. */
const failedForBadAddress = (recipientFields: string) =>
  FAILED.test(recipientFields) &&
  [STATUS, STATUS_IN_REPLY].some((field) => isBadAddressStatus(field.exec(recipientFields)?.[1] ?? ''));

/** Whether a mail is a report (RFC 3464) that an address is bad. A delay, a full mailbox or a holiday reply is not. */
export async function reportsBadAddress(mail: Buffer): Promise<boolean> {
  const options = { keepDeliveryStatus: true, skipHtmlToText: true, skipTextToHtml: true, skipImageLinks: true };
  const parsed = await simpleParser(mail, options).catch(() => undefined);
  return (parsed?.attachments ?? [])
    .filter((part) => STATUS_PART.test(part.contentType))
    .flatMap((part) => part.content.toString().split(/\r?\n\r?\n/))
    .some(failedForBadAddress);
}
