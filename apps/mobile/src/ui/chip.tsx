import { Icon, type IconType } from './icon';
import { Text } from './text';
import { makeStyles, space, TOUCH_SIZE } from './theme';
import { type Action, Touchable } from './touchable';

interface Props extends Action {
  icon?: IconType;
  lang?: string;
  disabled?: boolean;
}

export function Chip({ label, icon, lang, ...press }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={styles.chip} {...press}>
      {icon && <Icon icon={icon} size={16} color="link" />}
      <Text color="link" lang={lang} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
