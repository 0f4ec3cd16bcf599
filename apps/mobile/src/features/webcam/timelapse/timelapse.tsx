import { routes, type Webcam } from '@weather/core';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useMemo } from 'react';
import { View } from 'react-native';
import { api, call } from '../../../state/api';
import { failureOf } from '../../../state/failure';
import { useServices } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { onServer } from '../addresses';
import { PictureSkeleton } from '../picture-skeleton';
import { PICTURE_SHAPE } from '../picture-stack';
import { WebcamCaption } from '../webcam-caption';
import { EmbeddedPlayer } from './embedded-player';
import { FramePlayer } from './frame-player';
import type { Frame, Frames } from './use-playback';

const CONTROLS_HEIGHT = 58;

const { useTimelapseQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    timelapse: build.query({ queryFn: call(routes.webcamTimelapse, { deadlineMs: 20_000 }) }),
  }),
});

const arePlayable = (frames: Frame[]): frames is Frames => frames.length > 1;

function PastFrames({ id, label }: { id: string; label: string }) {
  const { webcam: phrases, common } = usePhrases();
  const { serverUrl } = useServices();
  const { data, error, isFetching, refetch } = useTimelapseQuery({ query: { id } });
  const frames = useMemo(
    () => data?.frames.map(({ imageUrl, capturedAt }) => ({ uri: onServer(imageUrl, serverUrl), capturedAt })) ?? [],
    [data, serverUrl],
  );

  const notice = (title: string, message?: string) => (
    <EmptyState icon={VideoOff} title={title} message={message} action={{ label: common.retry, onPress: refetch }} />
  );
  if (isFetching) return <PictureSkeleton footHeight={CONTROLS_HEIGHT} />;
  if (error) return notice(phrases.unavailable, common.failures[failureOf(error).kind]);
  if (!arePlayable(frames)) return notice(phrases.noFrames);
  return <FramePlayer frames={frames} label={label} failure={notice(phrases.unavailable)} />;
}

export function Timelapse({ webcam }: { webcam: Webcam }) {
  const label = usePhrases().webcam.pictureOf(webcam.title);
  return (
    <Card padded={false}>
      {webcam.windy && webcam.timelapseUrl ? (
        <View style={PICTURE_SHAPE}>
          <EmbeddedPlayer url={webcam.timelapseUrl} label={label} />
        </View>
      ) : (
        <PastFrames id={webcam.id} label={label} />
      )}
      <WebcamCaption webcam={webcam} />
    </Card>
  );
}
