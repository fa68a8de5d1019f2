import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FONT_FAMILIES, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook, useThemeColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
};

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    color: colors.textPrimary,
  },
}));
