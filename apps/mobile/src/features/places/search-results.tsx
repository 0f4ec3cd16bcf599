import type { Place } from '@weather/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent } from 'react';
import { usePhrases } from '../../state/language';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Loading, Skeleton } from '../../ui/skeleton';
import { radius } from '../../ui/theme';
import { addressOf } from './place-address';
import { SaveButton } from './save-button';
import { usePlaceSearch } from './use-place-search';

interface Props {
  name: string;
  /** The user pressed Enter, so the best result is chosen as soon as it is known. */
  isSubmitted: boolean;
  canSave?: boolean;
  onChoose(place: Place): void;
}

const THREE_ROWS = 192;

export function SearchResults({ name, isSubmitted, canSave, onChoose }: Props) {
  const { places, common } = usePhrases();
  const { results, isSearching, failure, retry } = usePlaceSearch(name);

  const submitted = isSubmitted && !isSearching && !failure ? results[0] : undefined;
  const choose = useEffectEvent(onChoose);
  useEffect(() => {
    if (submitted) choose(submitted);
  }, [submitted]);

  if (failure) {
    const action = { label: common.retry, onPress: retry, busy: isSearching };
    return (
      <EmptyState icon={CloudOff} title={places.searchFailed} message={common.failures[failure.kind]} action={action} />
    );
  }
  if (results.length > 0) {
    return (
      <Section>
        {results.map((place) => (
          <Row
            key={place.id}
            title={place.name}
            subtitle={addressOf(place)}
            chevron={!canSave}
            onPress={() => onChoose(place)}
            trailing={canSave && <SaveButton place={place} />}
          />
        ))}
      </Section>
    );
  }
  if (!isSearching) return <EmptyState icon={SearchX} title={places.notFound} message={places.notFoundHint} />;
  return (
    <Loading>
      <Skeleton height={THREE_ROWS} radius={radius.card} />
    </Loading>
  );
}
