import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { SelectionProps } from './Chip';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SortSelectorProps<Value> = SelectionProps<Value> & { readonly label: string };

/** The platform's picker behind a compact label: a wheel in a sheet on iOS, a dropdown on Android. */
export function SortSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SortSelectorProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const summary = (
    <View style={styles.summary} aria-hidden>
      <Icon name="swap-vertical" size={16} color="accentText" />
      <AppText variant="bodyStrong" color="accentText">
        {selectedLabel}
      </AppText>
    </View>
  );
  const picker = (
    <Picker
      testID="sort-picker"
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.textPrimary, fontFamily: FONT_FAMILIES.semiBold }}
      style={!isWheel && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (!isWheel)
    return (
      <View>
        {summary}
        {picker}
      </View>
    );

  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsOpen(true)}
      >
        {summary}
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
        >
          {picker}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  // TalkBack skips a view whose opacity is 0.
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
