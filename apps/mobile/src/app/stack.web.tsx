import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';

/** Shows the top screen and hides the rest. The native stack does no more in a browser, but brings headers we never draw. */
function StackNavigator(props: NativeStackNavigatorProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const backgroundColor = useTheme().colors.background;
  return render(
    state.routes.map(({ key }, index) => (
      <View key={key} style={[StyleSheet.absoluteFill, { backgroundColor }, index !== state.index && styles.hidden]}>
        {descriptors[key]?.render()}
      </View>
    )),
  );
}

export const Stack: typeof import('./stack').Stack = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({ hidden: { display: 'none' } });
