import { useState } from 'react';
import { MyLocationRow } from '../features/places/my-location-row';
import { PlaceSearch } from '../features/places/place-search';
import { chooseTown } from '../features/places/towns';
import { Welcome } from '../features/places/welcome';
import { useAppDispatch } from '../state/hooks';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';

export default function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { places } = usePhrases();
  const [isSearching, setSearching] = useState(false);

  if (!isSearching) return <Welcome onSearch={() => setSearching(true)} />;
  return (
    <Screen title={places.choose} onBack={() => setSearching(false)}>
      <PlaceSearch onChoose={(place) => dispatch(chooseTown(place))}>
        <MyLocationRow />
      </PlaceSearch>
    </Screen>
  );
}
