import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { noted } from '../../state/summaries/notes';
import { selectWantsPush } from '../../state/summaries/schedules';
import type { RootState } from '../../state/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { allowPush } from './allow-push';
import { editEverySchedule, noteTown, selectIsFarAway, selectSummaryTown } from './travel';

const selectShouldOfferPush = (state: RootState) =>
  state.push.access === 'unasked' && selectWantsPush(state) && !state.summaryNotes.hasOfferedPush;

const selectShouldAskTraveller = (state: RootState) =>
  !state.summaryNotes.hasAskedTraveller && state.schedules.some(({ enabled }) => enabled) && selectIsFarAway(state);

function PushOffer() {
  const dispatch = useAppDispatch();
  const { summaries: phrases, common } = usePhrases();
  return (
    <Banner
      icon={Bell}
      message={phrases.offerPush}
      action={{ label: phrases.allow, onPress: () => void dispatch(allowPush()) }}
      dismiss={{ label: common.close, onPress: () => dispatch(noted({ hasOfferedPush: true })) }}
    />
  );
}

function TravellerQuestion() {
  const dispatch = useAppDispatch();
  const { travel } = usePhrases().summaries;
  const town = useAppSelector(selectSummaryTown);
  const here = useAppSelector((state) => state.places.here?.place);
  if (!town || !here) return null;

  const keep = () => dispatch(noted({ hasAskedTraveller: true }));
  const move = () => {
    dispatch(noteTown(here));
    dispatch(editEverySchedule({ placeId: here.id }));
  };
  const pause = () => {
    dispatch(editEverySchedule({ enabled: false }));
    toast.success(travel.paused);
  };
  return (
    <Card title={travel.title} icon={Bell}>
      <Text>{travel.question(town.name, here.name)}</Text>
      <View style={styles.answers}>
        <Button label={travel.move} onPress={move} style={styles.answer} />
        <Button label={travel.pause} variant="secondary" onPress={pause} style={styles.answer} />
        <Button label={travel.keep} variant="secondary" onPress={keep} style={styles.answer} />
      </View>
    </Card>
  );
}

/** What Main may have to ask about the summaries. Each question is put once. */
export function SummaryPrompt() {
  const shouldOfferPush = useAppSelector(selectShouldOfferPush);
  const shouldAskTraveller = useAppSelector(selectShouldAskTraveller);
  if (shouldOfferPush) return <PushOffer />;
  return shouldAskTraveller ? <TravellerQuestion /> : null;
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, paddingHorizontal: space.md },
});
