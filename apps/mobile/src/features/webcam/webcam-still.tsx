import type { Webcam } from '@weather/core';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useMemo } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { stillAddressOf } from './addresses';
import { FreshnessBadge } from './freshness-badge';
import { PICTURE_SHAPE, PictureStack, usePictureStack } from './picture-stack';
import { WebcamCaption } from './webcam-caption';

interface Props {
  latest: Webcam;
  onPlay(webcam: Webcam): void;
  /** There is no picture at all to show. */
  onFail(): void;
}

/** Above this, the badge and the button would hide the picture, so they go under it. */
const MOST_OVERLAID_TEXT_SCALE = 1.4;

export function WebcamStill({ latest, onPlay, onFail }: Props) {
  const { webcam: phrases } = usePhrases();
  const { serverUrl } = useServices();
  const isOverlaid = useTextScale() <= MOST_OVERLAID_TEXT_SCALE;
  const wanted = useMemo(() => ({ webcam: latest, uri: stillAddressOf(latest, serverUrl) }), [latest, serverUrl]);
  const { shown, outcome, stack } = usePictureStack(wanted);
  const { webcam } = shown ?? wanted;
  const { windy } = webcam;
  const label = phrases.pictureOf(webcam.title);

  useEffect(() => {
    if (outcome === 'failed' && !shown) onFail();
  }, [outcome, shown, onFail]);

  return (
    <Card padded={false} testID="webcam-card">
      <View>
        {/* The last picture may be another camera's, of another shape, and would show around this one. */}
        <PictureStack
          stack={{ ...stack, beneath: undefined }}
          style={PICTURE_SHAPE}
          label={label}
          maxWidth={windy?.width}
        />
        {windy && (
          <Touchable
            role="link"
            aria-label={label}
            style={StyleSheet.absoluteFill}
            onPress={() => Linking.openURL(windy.pageUrl)}
          />
        )}
        <View style={[styles.labels, isOverlaid && StyleSheet.absoluteFill]}>
          {shown && <FreshnessBadge capturedAt={webcam.capturedAt} />}
          <Button
            variant="overlay"
            icon={Play}
            label={phrases.timelapse}
            disabled={!webcam.timelapseUrl}
            onPress={() => onPlay(webcam)}
            style={styles.play}
          />
        </View>
      </View>
      <WebcamCaption webcam={webcam} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { padding: space.md, gap: space.sm, pointerEvents: 'box-none' },
  play: { alignSelf: 'flex-end', marginTop: 'auto' },
});
