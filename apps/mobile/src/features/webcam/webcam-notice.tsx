import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet } from 'react-native';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

/** One quiet line in place of the card. */
export function WebcamNotice({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const { common } = usePhrases();
  return (
    <Card style={styles.notice}>
      <Icon icon={VideoOff} />
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {onRetry && <Button variant="plain" label={common.retry} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, flexBasis: '50%' },
});
