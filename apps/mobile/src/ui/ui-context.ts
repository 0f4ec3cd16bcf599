import { createContext, useContext } from 'react';

export type Direction = 'ltr' | 'rtl';

/** The few words that the shared parts say by themselves. */
export interface UiLabels {
  back: string;
  retry: string;
  loading: string;
  cardFailed: string;
}

export const DirectionContext = createContext<Direction>('ltr');
export const useDirection = () => useContext(DirectionContext);

export const LabelsContext = createContext<UiLabels | undefined>(undefined);

export function useUiLabels(): UiLabels {
  const labels = useContext(LabelsContext);
  if (!labels) throw new Error('This component needs a UiProvider above it.');
  return labels;
}
