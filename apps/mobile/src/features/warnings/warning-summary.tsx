import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text, type TextProps } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-layout';

interface Props extends Pick<TextProps, 'heading' | 'lang'> {
  title: string;
  detail: string;
}

/** A warning's name and times on red. Children go at its end. */
export function WarningSummary({ title, detail, heading, lang, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.summary}>
      {!hasLargeText && <Icon icon={TriangleAlert} size={22} color="danger" />}
      <View style={styles.texts}>
        <Text weight="bold" color="danger" heading={heading} lang={lang}>
          {title}
        </Text>
        <Text size="caption">{detail}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    backgroundColor: colors.dangerFill,
  },
  texts: { flex: 1 },
}));
