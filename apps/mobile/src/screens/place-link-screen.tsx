import { localDate } from '@weather/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { chooseTown, findTown } from '../features/places/towns';
import type { Failure } from '../state/failure';
import { useAppDispatch } from '../state/hooks';
import { usePhrases } from '../state/language';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { Loading } from '../ui/skeleton';
import { Spinner } from '../ui/spinner';
import type { ScreenProps } from './routes';

/** Finds the town that a link names, and gives way to its weather. */
export default function PlaceLinkScreen({ navigation, route }: ScreenProps<'PlaceLink'>) {
  const dispatch = useAppDispatch();
  const { common, places } = usePhrases();
  const [failure, setFailure] = useState<Failure>();
  const { id, date } = route.params;

  useEffect(() => {
    if (failure) return;
    void dispatch(findTown(id)).then(({ data: town, error }) => {
      setFailure(error);
      if (!town || !navigation.isFocused()) return;
      dispatch(chooseTown(town));
      navigation.popTo('Main', v.is(localDate, date) ? { date } : undefined);
    });
  }, [dispatch, navigation, id, date, failure]);

  const search = { label: places.search, onPress: () => navigation.replace('Places') };
  const retry = { label: common.retry, onPress: () => setFailure(undefined) };
  return (
    <Screen title={common.appName}>
      {failure?.kind === 'refused' && <EmptyState icon={SearchX} title={places.notFound} action={search} />}
      {failure && failure.kind !== 'refused' && (
        <EmptyState icon={CloudOff} title={common.cannotShow} message={common.failures[failure.kind]} action={retry} />
      )}
      {!failure && (
        <Loading>
          <Spinner />
        </Loading>
      )}
    </Screen>
  );
}
