import Navigation from 'lucide-react-native/icons/navigation';
import { usePlaceName } from '../../state/active-place';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Card } from '../../ui/card';
import { RowContent } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { Touchable } from '../../ui/touchable';
import { LocationProblemBanner } from './location-banner';
import { followMe, selectIsFollowing } from './my-location';
import { PlaceRow } from './place-row';
import { ShareButton } from './share-button';

/** "Use my location", with whatever stands in its way. */
export function MyLocationRow({ onFollowing }: { onFollowing?(): void }) {
  const dispatch = useAppDispatch();
  const { places } = usePhrases();
  const nameOf = usePlaceName();
  const here = useAppSelector((state) => state.places.here?.place);
  const isFollowing = useAppSelector(selectIsFollowing);
  const { isLocating, problem } = useAppSelector((state) => state.locationStatus);

  async function follow() {
    if (await dispatch(followMe())) onFollowing?.();
  }

  if (here && problem !== 'denied') {
    return (
      <Card padded={false}>
        <PlaceRow
          place={here}
          title={places.useMyLocation}
          subtitle={nameOf(here)}
          icon={Navigation}
          isActive={isFollowing}
          onPress={follow}
          trailing={<ShareButton place={here} />}
        />
      </Card>
    );
  }
  return (
    <>
      <Card padded={false}>
        <Touchable aria-busy={isLocating} onPress={follow}>
          <RowContent title={isLocating ? places.locating : places.useMyLocation} icon={Navigation}>
            {isLocating && <Spinner />}
          </RowContent>
        </Touchable>
      </Card>
      {problem && !isLocating && <LocationProblemBanner problem={problem} />}
    </>
  );
}
