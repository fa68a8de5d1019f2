import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES } from '../../constants/theme';
import { pickTextColor } from '../../domain/colors/contrast';
import { useThemeColors } from '../../hooks/useTheme';

type ShirtNumberProps = {
  readonly number: number | null;
  readonly kitColor: string;
  readonly size?: number;
};

export function ShirtNumber({ number, kitColor, size = 36 }: ShirtNumberProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: kitColor,
          borderColor: colors.divider,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, { fontSize: size * 0.53, color: pickTextColor(kitColor) }]}
      >
        {number ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  number: { fontFamily: FONT_FAMILIES.numeric, includeFontPadding: false },
});
