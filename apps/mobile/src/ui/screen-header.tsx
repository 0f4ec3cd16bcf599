import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { space, TOUCH_SIZE } from './theme';
import { Title } from './title';
import { useUiLabels } from './ui-context';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  back?: boolean;
  onBack?: () => void;
}

const BUTTON_ROOM = TOUCH_SIZE + space.lg;

export function ScreenHeader({ title, subtitle, action, back = true, onBack }: ScreenHeaderProps) {
  const labels = useUiLabels();
  // Not `useNavigation`, which throws on a screen that stands in for the navigator.
  const navigation = useContext(NavigationContext);
  const hasBack = back && (onBack !== undefined || navigation?.canGoBack());
  return (
    <View style={styles.header}>
      {hasBack && <IconButton label={labels.back} icon={ChevronLeft} mirror onPress={onBack ?? navigation?.goBack} />}
      <View style={[styles.titles, !hasBack && styles.indented]}>
        <Title heading={1} beside={(action ? 2 : 1) * BUTTON_ROOM}>
          {title}
        </Title>
        {subtitle ? (
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  titles: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
  indented: { paddingStart: space.md },
});
