import { MAX_PLACE_SUGGESTIONS, type PlaceSuggestion } from '@alcove/shared/contract/places';
import { Keyboard } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { sizes } from '../../theme';

/** The space that keeps the suggestions under a focused field clear of the keyboard. */
export const SUGGESTIONS_HEIGHT = MAX_PLACE_SUGGESTIONS * sizes.row;

interface PlaceSuggestionsProps {
  suggestions: readonly PlaceSuggestion[];
  onSelect: (suggestion: PlaceSuggestion) => void;
}

export function PlaceSuggestions({ suggestions, onSelect }: PlaceSuggestionsProps) {
  return suggestions.map((suggestion) => (
    <Row
      key={suggestion.place.name}
      label={suggestion.place.name}
      leading={<Icon name="location-outline" color="secondary" />}
      trailing={null}
      onPress={() => {
        Keyboard.dismiss();
        onSelect(suggestion);
      }}
    />
  ));
}
