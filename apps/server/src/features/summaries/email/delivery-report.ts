import { simpleParser } from 'mailparser';
import { isBadAddressStatus } from '../../../platform/mail/refusals';

const STATUS_PART = /^message\/(global-)?delivery-status$/;

function failedForBadAddress(recipientFields: string): boolean {
  const status = /^status[ \t]*:\s*(\d\.\d{1,3}\.\d{1,3})/im.exec(recipientFields)?.[1];
  return /^action[ \t]*:\s*failed\b/im.test(recipientFields) && status !== undefined && isBadAddressStatus(status);
}

/** Whether a mail is a report (RFC 3464) that an address is bad. A delay, a full mailbox or a holiday reply is not. */
export async function reportsBadAddress(mail: Buffer): Promise<boolean> {
  const options = { keepDeliveryStatus: true, skipHtmlToText: true, skipTextToHtml: true, skipImageLinks: true };
  const parsed = await simpleParser(mail, options).catch(() => undefined);
  return (parsed?.attachments ?? [])
    .filter((part) => STATUS_PART.test(part.contentType))
    .flatMap((part) => part.content.toString().split(/\r?\n\r?\n/))
    .some(failedForBadAddress);
}
