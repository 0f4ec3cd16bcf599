import { routes } from '@weather/core';
import type { Mail } from '../../../platform/mail/mailer';
import type { Platform } from '../../../platform/platform';
import type { SummaryNeeds } from '../needs';
import type { Summary } from '../writer';
import { bounceAddresses } from './bounce-addresses';
import { signedIds } from './signed-ids';
import { renderSummaryMail } from './summary-mail';

interface Addressing {
  to: string;
  userId: string;
  deliveryId?: string;
}

export function createMailComposer({ publicUrl, appSecret }: Platform, { settings, mailer }: SummaryNeeds) {
  const { hostname } = new URL(publicUrl);
  const unsubscribeTokens = signedIds(appSecret, 'unsubscribe');
  const returnPaths = bounceAddresses(appSecret);
  // With nothing listening for bounces, they go to the sender's own mailbox.
  const bounceDomain =
    settings.BOUNCE_SMTP_PORT === undefined
      ? undefined
      : (settings.BOUNCE_DOMAIN ?? mailer?.senderAddress.split('@')[1]);

  return (summary: Summary, { to, userId, deliveryId }: Addressing): Mail => {
    const unsubscribePath = routes.unsubscribe.path.replace(':token', unsubscribeTokens.sign(userId));
    const unsubscribeUrl = `${publicUrl}${unsubscribePath}?lang=${summary.lang}`;
    return {
      to,
      ...renderSummaryMail(summary, publicUrl, unsubscribeUrl),
      messageId: deliveryId && `<summary.${deliveryId}@${hostname}>`,
      envelopeFrom: bounceDomain && returnPaths.of(userId, bounceDomain),
      headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    };
  };
}
