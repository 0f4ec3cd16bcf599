import { memo, useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { Spinner } from '../../ui/spinner';
import { makeStyles } from '../../ui/theme';

type Outcome = 'loaded' | 'failed';
type Report = (uri: string, outcome: Outcome | undefined) => void;

export const PICTURE_SHAPE = { width: '100%', aspectRatio: 16 / 9 } as const;
const TOP = 2;

/** `shown` follows `wanted` only once its picture has loaded, so that what is said of it always fits what is seen. */
export function usePictureStack<Item extends { uri: string }>(wanted: Item, ahead: Item[] = []) {
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const [[shown, beneath], setTop] = useState<[Item?, Item?]>([]);
  if (outcomes[wanted.uri] === 'loaded' && shown !== wanted) setTop([wanted, shown]);

  const report = useCallback<Report>((uri, outcome) => {
    setOutcomes(({ [uri]: _earlier, ...others }) => (outcome ? { ...others, [uri]: outcome } : others));
  }, []);
  const waiting = [wanted, ...ahead].map(({ uri }) => uri);
  return { shown, outcome: outcomes[wanted.uri], stack: { top: shown?.uri, beneath: beneath?.uri, waiting, report } };
}

const Layer = memo(function Layer({ uri, level, report }: { uri: string; level: number; report: Report }) {
  useEffect(() => () => report(uri, undefined), [uri, report]);
  return (
    <Image
      testID={level === TOP ? 'webcam-picture' : 'webcam-layer'}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise fade each frame in, and hold it at its full size.
      fadeDuration={0}
      resizeMethod="resize"
      onLoad={() => report(uri, 'loaded')}
      onError={() => report(uri, 'failed')}
      style={[StyleSheet.absoluteFill, { zIndex: level, opacity: level > 0 ? 1 : 0 }]}
    />
  );
});

interface Props {
  stack: ReturnType<typeof usePictureStack>['stack'];
  label: string;
  style: ViewStyle;
  /** Of the pictures, which are never cropped. */
  maxWidth?: number;
}

/** Pictures load unseen, and the last one stays beneath the present one, so that nothing flashes between them. */
export function PictureStack({ stack, label, style, maxWidth }: Props) {
  const styles = useStyles();
  const { top, beneath, waiting, report } = stack;
  const uris = [...new Set([beneath, top, ...waiting])].filter((uri) => uri !== undefined).sort();
  return (
    <View style={[styles.ground, style]}>
      <View accessible role="img" aria-label={label} style={[styles.pictures, { maxWidth }]}>
        {!top && <Spinner />}
        {uris.map((uri) => (
          <Layer key={uri} uri={uri} level={uri === top ? TOP : Number(uri === beneath)} report={report} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { alignItems: 'center', backgroundColor: colors.fill },
  pictures: { flex: 1, width: '100%', justifyContent: 'center' },
}));
