import { type Place, placeLink } from '@weather/core';
import { useServices } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { toast } from '../../ui/toast';

/** The link names a town, never a position. */
export function useSharePlace(): (place: Place) => void {
  const { share, serverUrl } = useServices();
  const { places, common } = usePhrases();
  return ({ id, name }) =>
    share({ title: `${name} · ${common.appName}`, url: serverUrl + placeLink(id) }).then(
      (outcome) => outcome === 'copied' && toast.success(places.linkCopied),
      () => toast.error(common.failures.refused),
    );
}
