import { useNavigation } from '@react-navigation/native';
import { PushDataSchema } from '@weather/core';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { noted } from '../../state/summaries/notes';
import { syncNow } from '../../state/sync/sync-now';
import { selectIsFarAway } from './travel';

/** Opens the place and day of a tapped push, passes on a changed token, and notices the end of a trip. */
export function useSummariesUpkeep(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.watchTaps((data) => {
        const { success, output } = v.safeParse(PushDataSchema, data);
        const link = success ? [{ name: 'PlaceLink' as const, params: { id: output.placeId, date: output.date } }] : [];
        navigation.reset({ routes: [{ name: 'Main' }, ...link] });
      }),
    [push, navigation],
  );

  useEffect(() => push.watchToken(() => void dispatch(syncNow())), [push, dispatch]);

  const isBack = useAppSelector((state) => selectIsFarAway(state) === false);
  useEffect(() => {
    if (isBack) dispatch(noted({ hasAskedTraveller: false }));
  }, [isBack, dispatch]);
}
