import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toCalendarDate, toLocalDate } from '../../domain/dates/calendarDates';
import { useAppStore } from '../../hooks/useAppStore';
import type { DatePickerProps } from '../../services/dateInput';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field, FieldButton, type FieldProps } from './Field';
import { IconButton } from './IconButton';

type PickerProps = Omit<DatePickerProps, 'uses24HourClock'>;

function PickerWindow({ value, onChange, ...pickerProps }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { dateInput, region } = useAppStore().services;
  const [draft, setDraft] = useState(value);
  const { label, onClose } = pickerProps;
  const isDialog = dateInput.presentation === 'dialog';
  const picker = (
    <dateInput.Picker
      {...pickerProps}
      value={draft}
      onChange={isDialog ? onChange : setDraft}
      uses24HourClock={region.uses24HourClock}
    />
  );
  if (isDialog) return picker;
  return (
    <BottomSheet
      title={label}
      onClose={onClose}
      footer={
        <Button
          label={t('common.actions.done')}
          onPress={() => {
            onClose();
            onChange(draft);
          }}
        />
      }
    >
      {picker}
    </BottomSheet>
  );
}

type PickerFieldProps = FieldProps &
  Omit<PickerProps, 'onClose'> & { readonly text: string | null; readonly onClear?: () => void };

function PickerField({
  hint,
  error,
  text,
  onClear,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode } = pickerProps;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.button}>
          <FieldButton
            label={label}
            text={text ?? t('common.notSet')}
            isPlaceholder={text === null}
            hasError={error !== undefined}
            icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(true);
            }}
          />
        </View>
        {onClear && text !== null && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.actions.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {isOpen && <PickerWindow {...pickerProps} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

type ValueFieldProps<Value> = FieldProps & {
  readonly value: Value | null;
  /** Where the picker starts while value is null. Defaults to now. */
  readonly initialValue?: Value;
  readonly onChange: (value: Value) => void;
  readonly onClear?: () => void;
};

/** Edits YYYY-MM-DD text. */
export function DateField({
  value,
  initialValue,
  onChange,
  ...fieldProps
}: ValueFieldProps<string>): ReactElement {
  const { services, dateFormatter } = useAppStore();
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      text={value === null ? null : dateFormatter.formatDate(value, 'weekdayDayMonthYear')}
      value={toLocalDate(value ?? initialValue ?? toCalendarDate(services.clock.getTime()))}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Edits the time of day of a timestamp. */
export function TimeField({
  value,
  initialValue,
  onChange,
  ...fieldProps
}: ValueFieldProps<number>): ReactElement {
  const { services, dateFormatter } = useAppStore();
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      text={value === null ? null : dateFormatter.formatTime(value)}
      value={new Date(value ?? initialValue ?? services.clock.getTime())}
      onChange={(date) => onChange(date.getTime())}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
});
