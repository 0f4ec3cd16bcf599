import { CODE_RESEND_MS, twoDigits } from '@weather/core';
import { useNow } from '../../state/clock';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';

interface Props {
  sentAt: number;
  variant: 'primary' | 'plain';
  busy: boolean;
  onPress(): void;
}

const SECOND = 1000;

export function ResendButton({ sentAt, ...button }: Props) {
  const phrases = usePhrases().account;
  const waited = Math.max(useNow(SECOND) - sentAt, 0);
  const seconds = Math.ceil((CODE_RESEND_MS - waited) / SECOND);
  const countdown = `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
  return (
    <Button {...button} label={seconds > 0 ? phrases.resendIn(countdown) : phrases.resend} disabled={seconds > 0} />
  );
}
