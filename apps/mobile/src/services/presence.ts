import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

type Stop = () => void;

/** Whether the app is in front and the device has a network. */
export interface Presence {
  /** Reports the present state, then each change. */
  watchNetwork(listener: (isOnline: boolean) => void): Stop;
  watchForeground(listener: (isInFront: boolean) => void): Stop;
}

export const devicePresence: Presence = {
  watchNetwork(listener) {
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    getNetworkStateAsync().then(report, () => listener(true));
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
  watchForeground(listener) {
    // iOS is "inactive" behind its own prompts, which is not leaving the app.
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
