import type { Place } from '@weather/core';
import { useEffect, useState } from 'react';
import { useActivePlace } from '../../state/active-place';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useLang, usePhrases } from '../../state/language';
import { syncNow } from '../../state/sync/sync-now';
import { toast } from '../../ui/toast';
import { changedKinds, type Draft, draftOf } from './draft';
import { type SaveOutcome, saveDraft } from './save-draft';
import { noteTown, selectSummaryTown } from './travel';

/** Edits lie over what is saved, so that a change from another device shows in whatever was left alone. */
export function useSummaryForm() {
  const dispatch = useAppDispatch();
  const phrases = usePhrases().summaries;
  const activePlace = useActivePlace();
  const savedTown = useAppSelector(selectSummaryTown);
  const saved = draftOf(
    useAppSelector((state) => state.schedules),
    { place: activePlace, lang: useLang() },
  );
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [chosenTown, setChosenTown] = useState<Place>();
  const [progress, setProgress] = useState<'saving' | SaveOutcome>();

  useEffect(() => void dispatch(syncNow()), [dispatch]);

  const draft = { ...saved, ...edits };
  const changed = changedKinds(draft, saved);
  const town = [chosenTown, savedTown, activePlace].find((place) => place?.id === draft.placeId);

  function edit(changes: Partial<Draft>) {
    setEdits((earlier) => ({ ...earlier, ...changes }));
    setProgress(undefined);
  }

  function chooseTown(place: Place) {
    setChosenTown(place);
    edit({ placeId: place.id });
  }

  async function save() {
    setProgress('saving');
    const outcome = await dispatch(
      saveDraft(draft, changed, () => {
        if (town) dispatch(noteTown(town));
        setEdits({});
      }),
    );
    setProgress(outcome);
    if (outcome === 'refused') setEdits(draft);
    if (outcome === 'saved' || outcome === 'savedHere') toast.success(phrases[outcome]);
  }

  return { draft, town, changed, progress, edit, chooseTown, save };
}
export type SummaryForm = ReturnType<typeof useSummaryForm>;
