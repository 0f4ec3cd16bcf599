import type { Place } from '@weather/core';
import Star from 'lucide-react-native/icons/star';
import type { ComponentType } from 'react';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { addressOf } from './place-address';
import { PlaceRow } from './place-row';
import { SaveButton } from './save-button';
import { selectRecentTowns, selectSavedTowns } from './saved-towns';
import { ShareButton } from './share-button';

/** The saved towns, then those opened lately. */
export function TownLists({ onChoose }: { onChoose(place: Place): void }) {
  const { places } = usePhrases();
  const saved = useAppSelector(selectSavedTowns);
  const recent = useAppSelector(selectRecentTowns);
  const activeId = useAppSelector((state) => state.preferences.activePlaceId);

  const rowsOf = (towns: Place[], Trailing: ComponentType<{ place: Place }>) =>
    towns.map((place) => (
      <PlaceRow
        key={place.id}
        place={place}
        title={place.name}
        subtitle={addressOf(place)}
        isActive={place.id === activeId}
        onPress={() => onChoose(place)}
        trailing={<Trailing place={place} />}
      />
    ));

  return (
    <>
      {saved.length > 0 && <Section title={places.saved}>{rowsOf(saved, ShareButton)}</Section>}
      {recent.length > 0 && <Section title={places.recent}>{rowsOf(recent, SaveButton)}</Section>}
      {saved.length === 0 && <EmptyState icon={Star} title={places.noneSaved} message={places.noneSavedHint} />}
    </>
  );
}
