import { HOUR } from '@weather/core';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Fix, LocationPermission, Locator } from './location';

function permissionOf({ granted, status }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked';
}

async function fixOf({ coords }: Location.LocationObject): Promise<Fix> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return { lat: coords.latitude, lon: coords.longitude, isApproximate };
}

export const deviceLocator: Locator = {
  permission: () => Location.getForegroundPermissionsAsync().then(permissionOf),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(permissionOf),
  // Android's dialog for better accuracy would come back at every opening.
  current: () => Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }).then(fixOf),
  async lastKnown() {
    const location = await Location.getLastKnownPositionAsync({ maxAge: HOUR });
    return location ? fixOf(location) : undefined;
  },
  openSettings: () => void Linking.openSettings(),
};
