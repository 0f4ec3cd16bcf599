import { usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { SummaryForm } from './use-summary-form';

/** What went wrong stays beside the button, where no dialog hides it. `onDiscard` is given once the user tries to leave. */
export function SaveBar({ form: { changed, progress, save }, onDiscard }: { form: SummaryForm; onDiscard?(): void }) {
  const { summaries: phrases, common } = usePhrases();
  const isSaving = progress === 'saving';
  return (
    <>
      {progress === 'leftOff' && <Banner tone="danger" message={phrases.leftOff} />}
      {progress === 'refused' && <Banner tone="danger" message={common.failures.refused} />}
      {onDiscard && (
        <Banner tone="caution" message={phrases.unsaved} action={{ label: phrases.discard, onPress: onDiscard }} />
      )}
      <Button label={phrases.save} busy={isSaving} disabled={changed.length === 0 && !isSaving} onPress={save} />
    </>
  );
}
