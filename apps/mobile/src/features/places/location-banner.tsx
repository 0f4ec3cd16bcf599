import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import type { LocationProblem } from '../../state/location-status';
import { approximateAccepted } from '../../state/places';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/touchable';
import { locate, selectIsFollowing } from './my-location';

const isOnDevice = (problem: LocationProblem) => problem === 'denied' || problem === 'unasked' || problem === 'lost';

function useOpenSettings(): Action | undefined {
  const { openSettings } = useServices().locator;
  const { common } = usePhrases();
  return openSettings && { label: common.openSettings, onPress: openSettings };
}

export function LocationProblemBanner({ problem, retry }: { problem: LocationProblem; retry?: Action }) {
  const { places, common } = usePhrases();
  const openSettings = useOpenSettings();
  const message = isOnDevice(problem) ? places.locationProblems[problem] : common.failures[problem];
  return <Banner icon={LocateOff} message={message} action={problem === 'denied' ? openSettings : retry} />;
}

/** For Main, while it follows the user: says when "my location" is rough, or may be out of date. */
export function LocationBanner() {
  const dispatch = useAppDispatch();
  const { places, common } = usePhrases();
  const openSettings = useOpenSettings();
  const isFollowing = useAppSelector(selectIsFollowing);
  const problem = useAppSelector((state) => state.locationStatus.problem);
  const { here, acceptsApproximate } = useAppSelector((state) => state.places);

  if (!isFollowing) return null;
  if (problem && isOnDevice(problem)) {
    const label = problem === 'unasked' ? places.useMyLocation : common.retry;
    return (
      <LocationProblemBanner problem={problem} retry={{ label, onPress: () => dispatch(locate({ mayAsk: true })) }} />
    );
  }
  if (!here?.isApproximate || acceptsApproximate) return null;
  const dismiss = { label: common.close, onPress: () => dispatch(approximateAccepted()) };
  return <Banner icon={Locate} message={places.approximate} action={openSettings} dismiss={dismiss} />;
}
