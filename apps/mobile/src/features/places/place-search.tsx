import { MAX_PLACE_QUERY, type Place } from '@weather/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { usePhrases } from '../../state/language';
import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';
import { SearchResults } from './search-results';

interface Props {
  onChoose(place: Place): void;
  autoFocus?: boolean;
  /** Gives each result a button that saves it. */
  canSave?: boolean;
  /** Shown while nothing is typed. */
  children?: ReactNode;
}

export function PlaceSearch({ onChoose, autoFocus = true, canSave, children }: Props) {
  const { places } = usePhrases();
  const field = useRef<TextInput>(null);
  const [{ text, isSubmitted }, setEntry] = useState({ text: '', isSubmitted: false });
  const type = (typed: string) => setEntry({ text: typed, isSubmitted: false });
  const name = text.trim();

  function clear() {
    type('');
    field.current?.focus();
  }

  return (
    <>
      <TextField
        ref={field}
        label={places.search}
        labelHidden
        placeholder={places.search}
        icon={Search}
        value={text}
        onChangeText={type}
        onSubmitEditing={() => setEntry({ text, isSubmitted: true })}
        maxLength={MAX_PLACE_QUERY}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        trailing={text ? <IconButton label={places.clear} icon={X} onPress={clear} /> : null}
      />
      {name ? <SearchResults name={name} isSubmitted={isSubmitted} canSave={canSave} onChoose={onChoose} /> : children}
    </>
  );
}
