import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type ClockStyle, DEFAULT_LANG, type Lang, matchLang, type Units } from '@weather/core';
import type { DeviceLocale } from '../services/locale';
import { appOpened, reconnected } from './events';
import type { AppThunk } from './types';

interface Defaults {
  lang: Lang;
  units: Units;
  clock: ClockStyle;
}

interface Device extends Defaults {
  isOnline: boolean;
  isInFront: boolean;
}

const FAHRENHEIT_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'BZ', 'KY', 'LR', 'PW', 'FM', 'MH'];

export function defaultsOf({ languages, region, temperatureUnit, uses24HourClock }: DeviceLocale): Defaults {
  const usesFahrenheit = temperatureUnit ? temperatureUnit === 'fahrenheit' : FAHRENHEIT_REGIONS.includes(region ?? '');
  return {
    lang: languages.map(matchLang).find(Boolean) ?? DEFAULT_LANG,
    units: usesFahrenheit ? 'imperial' : 'metric',
    clock: uses24HourClock ? '24h' : '12h',
  };
}

const initialState: Device = { lang: DEFAULT_LANG, units: 'metric', clock: '24h', isOnline: true, isInFront: true };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(device, { payload }: PayloadAction<Partial<Device>>) {
      Object.assign(device, payload);
    },
  },
});
export const { deviceChanged } = deviceSlice.actions;

/** Follows the device, and announces each opening and reconnection. Returns what stops it. */
export const watchDevice =
  (): AppThunk<() => void> =>
  (dispatch, getState, { presence, readLocale }) => {
    const stopNetwork = presence.watchNetwork((isOnline) => {
      if (isOnline === getState().device.isOnline) return;
      dispatch(deviceChanged({ isOnline }));
      if (isOnline) dispatch(reconnected());
    });
    const stopForeground = presence.watchForeground((isInFront) => {
      if (isInFront === getState().device.isInFront) return;
      dispatch(deviceChanged({ isInFront, ...defaultsOf(readLocale()) }));
      if (isInFront) dispatch(appOpened());
    });
    dispatch(appOpened());
    return () => {
      stopNetwork();
      stopForeground();
    };
  };
