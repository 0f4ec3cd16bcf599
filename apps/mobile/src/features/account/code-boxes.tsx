import { CODE_LENGTH, codeDigits } from '@weather/core';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { DirectedView } from '../../ui/directed-view';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';

interface Props {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

const POSITIONS = Array.from({ length: CODE_LENGTH }, (_, position) => position);

/** A whole code that is pasted after a few typed digits replaces them. */
function codeAfter(before: string, typed: string): string {
  const digits = codeDigits(typed);
  const start = digits.length - before.length >= CODE_LENGTH ? before.length : 0;
  return digits.slice(start, start + CODE_LENGTH);
}

/** One real field lies unseen over the boxes, so paste, autofill and screen readers meet a single input. */
export function CodeBoxes({ label, value, isInvalid, onChange }: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const active = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;
  return (
    <View style={styles.field}>
      <DirectedView aria-hidden direction="ltr" style={styles.boxes}>
        {POSITIONS.map((position) => (
          <View key={position} style={[styles.box, position === active && styles.active, isInvalid && styles.invalid]}>
            <Text size="title" align="center">
              {value[position] ?? ' '}
            </Text>
          </View>
        ))}
      </DirectedView>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(typed) => onChange(codeAfter(value, typed))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view that is any fainter, and Safari zooms in on smaller text.
  input: { opacity: 0.02, fontSize: 16, color: 'transparent' },
}));
