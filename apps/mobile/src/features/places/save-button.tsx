import type { Place } from '@weather/core';
import Star from 'lucide-react-native/icons/star';
import { usePhrases } from '../../state/language';
import { IconButton } from '../../ui/icon-button';
import { useSaving } from './use-saving';

export function SaveButton({ place }: { place: Place }) {
  const { places } = usePhrases();
  const { isSaved, save, remove } = useSaving(place);
  const label = isSaved ? places.remove(place.name) : places.save(place.name);
  return <IconButton label={label} icon={Star} filled={isSaved} onPress={isSaved ? remove : save} />;
}
