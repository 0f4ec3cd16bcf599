import { type Context, createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Services } from '../services/services';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A hook was used outside its provider.');
  return value;
}

export const ServicesContext = createContext<Services | undefined>(undefined);
export const useServices = () => useProvided(ServicesContext);
