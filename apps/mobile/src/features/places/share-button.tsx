import type { Place } from '@weather/core';
import Share from 'lucide-react-native/icons/share';
import { usePhrases } from '../../state/language';
import { IconButton } from '../../ui/icon-button';
import { useSharePlace } from './use-share-place';

export function ShareButton({ place }: { place: Place }) {
  const { places } = usePhrases();
  const share = useSharePlace();
  return <IconButton label={places.share(place.name)} icon={Share} onPress={() => share(place)} />;
}
