import { CODE_RESEND_MS, twoDigits } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../state/clock';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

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
  if (seconds <= 0) return <Button {...button} label={phrases.resend} />;
  return (
    <View style={styles.countdown}>
      <Text color="muted" align="center">
        {phrases.resendIn(`${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`)}
      </Text>
    </View>
  );
}

// As tall as the button that takes its place.
const styles = StyleSheet.create({ countdown: { minHeight: 48, justifyContent: 'center' } });
