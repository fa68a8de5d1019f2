import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { ChipGroup } from '../../../components/ui/Chip';

type SuggestionChipsProps<Values extends FieldValues> = {
  readonly control: Control<Values, unknown, Values>;
  readonly name: FieldPathByValue<Values, string>;
  readonly suggestions: readonly string[];
};

/** Fills the text field `name` with one tap. */
export function SuggestionChips<Values extends FieldValues>({
  control,
  name,
  suggestions,
}: SuggestionChipsProps<Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <ChipGroup<string>
      options={suggestions.map((text) => ({ value: text, label: text }))}
      value={value}
      onChange={onChange}
    />
  );
}
