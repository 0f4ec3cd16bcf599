import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Linking, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { microphoneOpened, type Notice, voiceChanged, voiceSettingsEdited } from '../../../state/voice';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { makeStyles, radius, space } from '../../../ui/theme';
import type { Action } from '../../../ui/touchable';
import { problemText } from '../problem-text';
import { listen, resend } from './listen';

/** In large text a notice scrolls, and so leaves the composer on the screen. */
const MOST_OF_WINDOW = 0.35;

function useWayOut({ kind, canResend }: Notice): Action | undefined {
  const dispatch = useAppDispatch();
  const { common, voice } = usePhrases();

  function allow() {
    dispatch(voiceSettingsEdited({ allowsOnlineRecognition: true }));
    dispatch(microphoneOpened('free'));
    void dispatch(listen());
  }

  if (canResend) return { label: common.retry, onPress: () => dispatch(resend()) };
  if (kind === 'denied') return { label: common.openSettings, onPress: () => Linking.openSettings() };
  return kind === 'needsConsent' ? { label: voice.allow, onPress: allow } : undefined;
}

/** Not a `Banner`, which a screen reader would voice while the app does. */
function NoticeCard(notice: Notice) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const phrases = usePhrases();
  const wayOut = useWayOut(notice);
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  return (
    <ScrollView
      testID="voice-notice"
      keyboardShouldPersistTaps="handled"
      style={[styles.card, { maxHeight }]}
      contentContainerStyle={styles.row}
    >
      <View style={styles.body}>
        <Text>{problemText(notice.kind, phrases)}</Text>
        {wayOut && <Button {...wayOut} />}
      </View>
      <IconButton icon={X} label={phrases.common.close} onPress={() => dispatch(voiceChanged({ notice: null }))} />
    </ScrollView>
  );
}

export function VoiceNotice({ otherwise }: { otherwise: ReactNode }) {
  const { voice } = usePhrases();
  const notice = useAppSelector((state) => state.voice.notice);
  // An app cannot tell whether an iPhone has muted it.
  const mayBeMuted = useAppSelector((state) => Platform.OS === 'ios' && state.voice.reading !== null);
  if (notice) return <NoticeCard {...notice} />;
  return (
    <>
      {mayBeMuted && (
        <Text aria-hidden size="caption" color="muted" align="center">
          {voice.checkSound}
        </Text>
      )}
      {otherwise}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 0, borderRadius: radius.card, backgroundColor: colors.selected },
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: space.xs },
  body: { flex: 1, alignItems: 'flex-start', gap: space.md, padding: space.md, paddingEnd: 0 },
}));
