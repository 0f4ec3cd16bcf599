import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useActivePlace } from '../../state/active-place';
import { useNow } from '../../state/clock';
import { useAppDispatch } from '../../state/hooks';
import { useLang, usePhrases } from '../../state/language';
import { useForecast, useWarnings } from '../../state/weather';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { space } from '../../ui/theme';
import { ask } from './conversation';
import { loadEngine, loadLanguage } from './on-device';

function useStarters(): string[] {
  const place = useActivePlace();
  const lang = useLang();
  const now = useNow();
  const forecast = useForecast(place).data;
  const warnings = useWarnings(place).data;
  const [questions, setQuestions] = useState<string[]>([]);

  useEffect(() => {
    if (!forecast) return;
    Promise.all([loadEngine(), loadLanguage(lang)]).then(
      ([{ starters }, language]) => setQuestions(starters(language, { forecast, warnings }, now)),
      () => setQuestions([]),
    );
  }, [lang, forecast, warnings, now]);

  return questions;
}

/** The empty chat, with questions that fit the day's weather. */
export function Starters() {
  const dispatch = useAppDispatch();
  const { chat } = usePhrases();
  const questions = useStarters();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState icon={MessageCircle} title={chat.welcome} message={chat.scope} />
      <View role="group" aria-label={chat.suggestions} style={styles.questions}>
        {questions.map((question) => (
          <Chip key={question} label={question} onPress={() => dispatch(ask(question))} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ questions: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg } });
