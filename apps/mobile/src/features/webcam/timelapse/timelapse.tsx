import { routes, type Webcam } from '@weather/core';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { api, call } from '../../../state/api';
import { failureOf } from '../../../state/failure';
import { useServices } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Loading } from '../../../ui/skeleton';
import { Spinner } from '../../../ui/spinner';
import { space } from '../../../ui/theme';
import { onServer } from '../addresses';
import { WebcamCaption } from '../webcam-caption';
import { EmbeddedPlayer } from './embedded-player';
import { FramePlayer } from './frame-player';
import { STAGE } from './stage';
import type { Frame, Frames } from './use-playback';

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
  if (isFetching) {
    return (
      <Loading style={[STAGE, styles.loading]}>
        <Spinner color="onScrim" />
      </Loading>
    );
  }
  if (error) return notice(phrases.unavailable, common.failures[failureOf(error).kind]);
  if (!arePlayable(frames)) return notice(phrases.noFrames);
  return <FramePlayer frames={frames} label={label} failure={notice(phrases.unavailable)} />;
}

export function Timelapse({ webcam }: { webcam: Webcam }) {
  const label = usePhrases().webcam.pictureOf(webcam.title);
  return (
    <ScrollView contentContainerStyle={styles.growing}>
      <Card padded={false} style={[styles.growing, styles.card]}>
        {webcam.windy && webcam.timelapseUrl ? (
          <View style={STAGE}>
            <EmbeddedPlayer url={webcam.timelapseUrl} label={label} />
          </View>
        ) : (
          <PastFrames id={webcam.id} label={label} />
        )}
        <WebcamCaption webcam={webcam} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { margin: space.sm },
  loading: { justifyContent: 'center' },
});
