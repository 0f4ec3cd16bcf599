import type { Channel } from '@weather/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectAccount } from '../../state/session';
import { selectWantsPush } from '../../state/summaries/schedules';
import type { RootState } from '../../state/types';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/theme';
import { useEmailAccess } from './use-email-access';
import type { SummaryForm } from './use-summary-form';

const CHOICES = ['push', 'email', 'both'] as const;
type Choice = (typeof CHOICES)[number];

const channelsOf = (choice: Choice): Channel[] => (choice === 'both' ? ['push', 'email'] : [choice]);
const choiceOf = ([first = 'push', second]: Channel[]): Choice => (second ? 'both' : first);

const selectGetsPush = (state: RootState) =>
  selectWantsPush(state) && state.push.access === 'granted' && state.push.registeredToken !== undefined;

export function ChannelSection({ form: { draft, edit }, onSignIn }: { form: SummaryForm; onSignIn(): void }) {
  const phrases = usePhrases().summaries;
  const emailAccess = useEmailAccess();
  const account = useAppSelector(selectAccount);
  const getsPush = useAppSelector(selectGetsPush);
  const options = CHOICES.map((choice) => ({
    value: choice,
    label: phrases.channels[choice],
    disabled: choice !== 'push' && emailAccess !== 'granted',
  }));

  return (
    <Section title={phrases.sendBy} footer={emailAccess === 'notServed' ? phrases.emailNotServed : undefined}>
      <View style={styles.choice}>
        <Segmented
          label={phrases.sendBy}
          options={options}
          value={choiceOf(draft.channels)}
          onChange={(choice) => edit({ channels: channelsOf(choice) })}
        />
      </View>
      {getsPush && draft.channels.includes('push') && <Row title={phrases.pushHere} icon={BellRing} />}
      {account && draft.channels.includes('email') && <Row title={account.email} icon={Mail} />}
      {emailAccess === 'guest' && <Row title={phrases.signInForEmail} icon={Mail} onPress={onSignIn} />}
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { padding: space.md } });
