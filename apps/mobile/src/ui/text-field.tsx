import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { useFont } from './text-scale';
import { makeStyles, radius, space, TYPE_SIZES, useTheme } from './theme';
import { useDirection } from './ui-context';
import { useVoicedError } from './use-voiced-error';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain to see, such as a search box. Screen readers still get the label. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconType;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, labelHidden, hint, error, icon, trailing, style, ...input }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useFont('body');
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  useVoicedError(error);
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text size="caption" weight="medium" color="muted" aria-hidden style={styles.beside}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={TYPE_SIZES.body.maxScale}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize, textAlign }, style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          size="caption"
          color={error ? 'danger' : 'muted'}
          style={styles.beside}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs },
  beside: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, outlineColor: colors.link, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // The box shows the focus, so the input itself draws no ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
