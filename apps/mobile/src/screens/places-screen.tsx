import type { Place } from '@weather/core';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { MyLocationRow } from '../features/places/my-location-row';
import { PlaceSearch } from '../features/places/place-search';
import { selectSavedTowns } from '../features/places/saved-towns';
import { SavedTownsEditor } from '../features/places/saved-towns-editor';
import { TownLists } from '../features/places/town-lists';
import { chooseTown } from '../features/places/towns';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { usePhrases } from '../state/language';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import type { ScreenProps } from './routes';

export default function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const dispatch = useAppDispatch();
  const { places } = usePhrases();
  const saved = useAppSelector(selectSavedTowns);
  const hasSaved = saved.length > 0;
  const [isEditing, setEditing] = useState(false);
  if (isEditing && !hasSaved) setEditing(false);

  function showWeather() {
    // A position can arrive after the user has gone elsewhere.
    if (navigation.isFocused()) navigation.popTo('Main');
  }

  function choose(place: Place) {
    dispatch(chooseTown(place));
    showWeather();
  }

  const editButton = (
    <IconButton
      variant={isEditing ? 'primary' : 'secondary'}
      icon={isEditing ? Check : Pencil}
      label={isEditing ? places.done : places.edit}
      onPress={() => setEditing(!isEditing)}
    />
  );
  return (
    <Screen title={places.title} action={hasSaved && editButton}>
      {isEditing ? (
        <SavedTownsEditor towns={saved} />
      ) : (
        <PlaceSearch onChoose={choose} autoFocus={!hasSaved} canSave>
          <MyLocationRow onFollowing={showWeather} />
          <TownLists onChoose={choose} />
        </PlaceSearch>
      )}
    </Screen>
  );
}
