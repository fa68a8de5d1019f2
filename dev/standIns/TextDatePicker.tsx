import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

import { TextField } from '../../components/ui/TextField';
import type { DateInput, DatePickerProps } from '../../services/dateInput';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function TextDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const handleChangeText = (nextText: string): void => {
    setText(nextText);
    const date = parse(nextText, PATTERNS[mode], value);
    if (isValid(date)) onChange(date);
  };
  return (
    <TextField
      testID="date-input"
      label={PATTERNS[mode].toUpperCase()}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}

export const textDateInput: DateInput = { presentation: 'inline', Picker: TextDatePicker };
