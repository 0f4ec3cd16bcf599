import type { Place, Webcam } from '@weather/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useCapabilities } from '../../state/capabilities';
import { appOpened, reconnected, refreshRequested, useOnEvent } from '../../state/events';
import { useAppDispatch } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { timelapseChosen } from '../../state/timelapse';
import { IconButton } from '../../ui/icon-button';
import { StatusCard } from '../../ui/status-card';
import { useNearestWebcam } from './use-nearest-webcam';
import { WebcamSkeleton } from './webcam-skeleton';
import { WebcamStill } from './webcam-still';

interface Props {
  place: Place;
  /** Opens the timelapse screen. */
  onPlay(): void;
}

function NearestWebcam({ place, onPlay }: Props) {
  const { webcam: phrases, common } = usePhrases();
  const dispatch = useAppDispatch();
  const { webcam, hasFailed, refetch } = useNearestWebcam(place);
  const [withoutPicture, setWithoutPicture] = useState<Webcam>();

  function refresh() {
    setWithoutPicture(undefined);
    refetch();
  }
  useOnEvent([appOpened, reconnected, refreshRequested], refresh);

  function play(shown: Webcam) {
    dispatch(timelapseChosen(shown));
    onPlay();
  }

  if (webcam === null) return <StatusCard icon={VideoOff} message={phrases.noneNearby} />;
  if (!webcam && !hasFailed) return <WebcamSkeleton />;
  if (!webcam || webcam === withoutPicture)
    return (
      <StatusCard
        icon={VideoOff}
        message={phrases.unavailable}
        action={<IconButton icon={RefreshCw} label={common.retry} onPress={refresh} />}
      />
    );
  return <WebcamStill latest={webcam} onPlay={play} onFail={() => setWithoutPicture(webcam)} />;
}

export function WebcamCard(props: Props) {
  return useCapabilities()?.webcams === false ? null : <NearestWebcam {...props} />;
}
