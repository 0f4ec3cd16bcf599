import type { Place } from '@weather/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { IconButton } from '../../ui/icon-button';
import { RowContent } from '../../ui/row';
import { Section } from '../../ui/section';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/theme';
import { addressOf } from './place-address';
import { moveTown } from './saved-towns';
import { useSaving } from './use-saving';

/** With less room than this for the name, the buttons go on a line of their own. */
const NAME_WIDTH = 140;

function EditableRow({ place, isFirst, isLast }: { place: Place; isFirst: boolean; isLast: boolean }) {
  const dispatch = useAppDispatch();
  const { places } = usePhrases();
  const { remove } = useSaving(place);
  const flexBasis = NAME_WIDTH * useTextScale();
  const move = (step: -1 | 1) => () => dispatch(moveTown(place, step));
  return (
    <View style={styles.row}>
      <View style={[styles.name, { flexBasis }]}>
        <RowContent title={place.name} subtitle={addressOf(place)} />
      </View>
      <View style={styles.buttons}>
        <IconButton label={places.moveUp(place.name)} icon={ArrowUp} disabled={isFirst} onPress={move(-1)} />
        <IconButton label={places.moveDown(place.name)} icon={ArrowDown} disabled={isLast} onPress={move(1)} />
        <IconButton label={places.remove(place.name)} icon={Trash} onPress={remove} />
      </View>
    </View>
  );
}

export function SavedTownsEditor({ towns }: { towns: Place[] }) {
  const { places } = usePhrases();
  return (
    <Section title={places.saved}>
      {towns.map((place) => (
        <EditableRow key={place.id} place={place} isFirst={place === towns[0]} isLast={place === towns.at(-1)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', paddingEnd: space.sm },
});
