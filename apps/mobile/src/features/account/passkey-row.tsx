import { dateOf, type Passkey } from '@weather/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { space } from '../../ui/theme';
import { deviceTime } from './device-time';

export function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove(): void }) {
  const { account: phrases, common } = usePhrases();
  const format = useFormatter();
  const [isAsking, setIsAsking] = useState(false);
  const name = passkey.providerName || phrases.passkey;
  const created = deviceTime(Date.parse(passkey.createdAt));

  function remove() {
    setIsAsking(false);
    onRemove();
  }

  return (
    <>
      <Row
        icon={KeyRound}
        title={name}
        subtitle={phrases.addedOn(format.date(dateOf(created)), created.slice(0, 4), format.time(created))}
        trailing={<IconButton label={phrases.removeNamed(name)} icon={Trash} onPress={() => setIsAsking(true)} />}
      />
      {isAsking && (
        <View style={styles.question}>
          <Banner
            tone="danger"
            message={phrases.removeQuestion}
            action={{ label: phrases.remove, onPress: remove }}
            dismiss={{ label: common.cancel, onPress: () => setIsAsking(false) }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { padding: space.sm, paddingTop: 0 } });
