import { LANGS, type Lang } from '@weather/core';
import { LANGUAGE_NAMES } from '@weather/languages/names';
import Mic from 'lucide-react-native/icons/mic';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { useLang, usePhrases } from '../../../state/language';
import { voiceChanged, voiceSettingsEdited } from '../../../state/voice';
import { Chip } from '../../../ui/chip';
import { Text } from '../../../ui/text';
import { radius, space, TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { selectHasTranscriber, selectListeningLang } from './choose-listener';

/** Shown only for the device's recogniser: our own transcriber detects the language. */
export function ListeningLanguageButton({ isOpen, onPress }: { isOpen: boolean; onPress(): void }) {
  const { voice } = usePhrases();
  const lang = useAppSelector(selectListeningLang);
  const hasTranscriber = useAppSelector(selectHasTranscriber);
  if (hasTranscriber) return null;
  return (
    <Touchable
      aria-label={voice.listensIn(LANGUAGE_NAMES[lang])}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.button}
    >
      <Text size="caption" weight="bold" color="link" align="center">
        {lang.slice(0, 2).toUpperCase()}
      </Text>
    </Touchable>
  );
}

export function ListeningLanguages({ onChosen }: { onChosen(): void }) {
  const dispatch = useAppDispatch();
  const { voice } = usePhrases();
  const interfaceLang = useLang();
  const chosen = useAppSelector(selectListeningLang);

  function choose(lang: Lang) {
    dispatch(voiceSettingsEdited({ listeningLang: lang === interfaceLang ? null : lang }));
    dispatch(voiceChanged({ notice: null }));
    onChosen();
  }

  return (
    <ScrollView
      role="group"
      aria-label={voice.listensIn(LANGUAGE_NAMES[chosen])}
      keyboardShouldPersistTaps="handled"
      style={styles.chooser}
      contentContainerStyle={styles.languages}
    >
      {[...new Set([chosen, interfaceLang, ...LANGS])].map((lang) => (
        <Chip
          key={lang}
          lang={lang}
          label={LANGUAGE_NAMES[lang]}
          icon={lang === chosen ? Mic : undefined}
          onPress={() => choose(lang)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minWidth: TOUCH_SIZE, borderRadius: radius.pill },
  // Half a row shows that there are more.
  chooser: { flexGrow: 0, maxHeight: 3.5 * (TOUCH_SIZE + space.sm) },
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
