import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-layout';

interface ContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconType;
  danger?: boolean;
  lang?: string;
}

interface Props extends ContentProps {
  onPress?: () => void;
  disabled?: boolean;
  chevron?: boolean;
  /** A control of its own, which sits beside the pressable part. */
  trailing?: ReactNode;
}

/** The layout that every kind of row shares. Children go at its end. */
export function RowContent({ title, subtitle, value, icon, danger, lang, children }: PropsWithChildren<ContentProps>) {
  // A long word needs the icon's room.
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.content}>
      {icon && !hasLargeText && <Icon icon={icon} color={danger ? 'danger' : 'link'} />}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <Text color={danger ? 'danger' : 'text'} lang={lang}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="muted" style={styles.shrinking}>
            {value}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function Row({ onPress, disabled, chevron = onPress !== undefined, trailing, ...props }: Props) {
  const content = <RowContent {...props}>{chevron && <Icon icon={ChevronRight} size={18} mirror />}</RowContent>;
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {trailing ? <View style={[styles.row, styles.trailing]}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  trailing: { paddingEnd: space.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
});
