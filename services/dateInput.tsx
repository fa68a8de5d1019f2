import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

export type DatePickerProps = {
  readonly mode: 'date' | 'time';
  readonly label: string;
  readonly value: Date;
  readonly uses24HourClock: boolean;
  readonly onChange: (value: Date) => void;
  readonly onClose: () => void;
};

export type DateInput = {
  /** 'dialog': Picker opens its own window when mounted. 'inline': the caller shows it in a sheet. */
  readonly presentation: 'dialog' | 'inline';
  readonly Picker: ComponentType<DatePickerProps>;
};

function AndroidDatePicker({
  mode,
  value,
  uses24HourClock,
  onChange,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const dateInput: DateInput =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDatePicker }
    : { presentation: 'inline', Picker: IosDatePicker };
