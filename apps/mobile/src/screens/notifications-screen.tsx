import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { LANGS, SCHEDULE_KINDS } from '@weather/core';
import { LANGUAGE_NAMES } from '@weather/languages/names';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceSearch } from '../features/places/place-search';
import { BounceNotice } from '../features/summaries/bounce-notice';
import { ChannelSection } from '../features/summaries/channel-section';
import { PushNotice } from '../features/summaries/push-notice';
import { SaveBar } from '../features/summaries/save-bar';
import { TimingSection } from '../features/summaries/timing-section';
import { type SummaryForm, useSummaryForm } from '../features/summaries/use-summary-form';
import { usePhrases } from '../state/language';
import { OptionList } from '../ui/option-list';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import type { ScreenProps } from './routes';

const LANGUAGES = LANGS.map((lang) => ({ value: lang, label: LANGUAGE_NAMES[lang], lang }));

type Field = 'place' | 'language';

function Chooser({ field, form, onDone }: { field: Field; form: SummaryForm; onDone(): void }) {
  const title = usePhrases().summaries[field];
  function thenReturn<Value>(choose: (value: Value) => void) {
    return (value: Value) => {
      choose(value);
      onDone();
    };
  }
  return (
    <Screen title={title} onBack={onDone}>
      {field === 'place' ? (
        <PlaceSearch onChoose={thenReturn(form.chooseTown)} />
      ) : (
        <OptionList
          label={title}
          options={LANGUAGES}
          value={form.draft.lang}
          onChange={thenReturn((lang) => form.edit({ lang }))}
        />
      )}
    </Screen>
  );
}

export default function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const phrases = usePhrases().summaries;
  const form = useSummaryForm();
  const [choosing, setChoosing] = useState<Field>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const hasChanges = form.changed.length > 0;
  if (leaving && !hasChanges) setLeaving(undefined);

  usePreventRemove(hasChanges || choosing !== undefined, ({ data }) =>
    choosing ? setChoosing(undefined) : setLeaving(data.action),
  );

  const signIn = () => navigation.navigate('SignIn');
  const formScreen = (
    <Screen
      title={phrases.title}
      columns
      footer={<SaveBar form={form} onDiscard={leaving && (() => navigation.dispatch(leaving))} />}
    >
      <Fragment key="when">
        <BounceNotice />
        <PushNotice form={form} onSignIn={signIn} />
        {SCHEDULE_KINDS.map((kind) => (
          <TimingSection key={kind} kind={kind} form={form} />
        ))}
      </Fragment>
      <Fragment key="how">
        <ChannelSection form={form} onSignIn={signIn} />
        <Section footer={phrases.placeClock}>
          <Row title={phrases.place} value={form.town?.name} icon={MapPin} onPress={() => setChoosing('place')} />
          <Row
            title={phrases.language}
            value={LANGUAGE_NAMES[form.draft.lang]}
            icon={Languages}
            onPress={() => setChoosing('language')}
          />
        </Section>
      </Fragment>
    </Screen>
  );
  // The form stays mounted behind a chooser, and so keeps its scroll position and focus.
  return (
    <>
      <View style={choosing ? styles.hidden : styles.shown}>{formScreen}</View>
      {choosing && <Chooser field={choosing} form={form} onDone={() => setChoosing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
