import { POLLEN_LEVELS, type Pollen, type PollenLevel } from '@weather/core';
import { View } from 'react-native';
import { usePhrases } from '../../state/language';
import { Text } from '../../ui/text';
import { HARM_SCALE, makeStyles, radius, space } from '../../ui/theme';

export function PollenList({ levels }: { levels: readonly { plant: Pollen; level: PollenLevel }[] }) {
  const styles = useStyles();
  const { terms, air: phrases } = usePhrases();
  if (levels.length === 0) return null;
  return (
    <>
      <Text size="caption" color="muted" heading={3}>
        {phrases.pollen}
      </Text>
      <View style={styles.list}>
        {levels.map(({ plant, level }) => (
          <View key={plant} style={styles.plant}>
            <View style={[styles.dot, { backgroundColor: HARM_SCALE[POLLEN_LEVELS.indexOf(level)] }]} />
            <Text size="caption" style={styles.name}>
              <Text weight="medium">{terms.pollens[plant]}</Text> · {terms.pollenLevels[level]}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  plant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  name: { flexShrink: 1 },
}));
