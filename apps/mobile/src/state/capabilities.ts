import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Capabilities, CapabilitiesSchema, routes } from '@weather/core';
import { appOpened, reconnected, refreshRequested, useOnEvent } from './events';
import { useAppDispatch, useAppSelector } from './hooks';
import { send } from './send';
import { stored } from './stored';

export const capabilitiesSlice = createSlice({
  name: 'capabilities',
  initialState: null as Capabilities | null,
  reducers: { capabilitiesLearned: (_, { payload }: PayloadAction<Capabilities>) => payload },
});
export const storedCapabilities = stored(capabilitiesSlice, CapabilitiesSchema);

/** What the server offers, as last heard. */
export const useCapabilities = () => useAppSelector((state) => state.capabilities ?? undefined);

export function useCapabilitiesUpkeep(): void {
  const dispatch = useAppDispatch();
  useOnEvent([appOpened, reconnected, refreshRequested], async () => {
    const { data } = await dispatch(send(routes.capabilities, {}));
    if (data) dispatch(capabilitiesSlice.actions.capabilitiesLearned(data));
  });
}
