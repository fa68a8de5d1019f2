import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';

type OptionsButtonProps = { readonly name: string; readonly onPress: () => void };

export function OptionsButton({ name, onPress }: OptionsButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('library.optionsFor', { name })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.button}
    >
      <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
