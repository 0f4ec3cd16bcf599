import type { Place } from '@weather/core';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { toast } from '../../ui/toast';
import { removeTown, saveTown, selectRecordOf } from './saved-towns';

export function useSaving(place: Place) {
  const dispatch = useAppDispatch();
  const { places, common } = usePhrases();
  return {
    isSaved: useAppSelector((state) => selectRecordOf(state, place) !== undefined),
    save() {
      if (!dispatch(saveTown(place))) toast.error(places.listFull);
    },
    remove() {
      const undo = dispatch(removeTown(place));
      toast.undo(places.removed(place.name), { label: common.undo, onPress: undo });
    },
  };
}
