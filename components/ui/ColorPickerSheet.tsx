import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { MIN_TOUCH_SIZE, PITCH_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Touchable } from './Touchable';

const SWATCHES = [
  ['blue', PITCH_COLORS.home],
  ['skyBlue', '#6CB4EE'],
  ['navy', '#14234B'],
  ['purple', '#6B3FA0'],
  ['pink', '#F27EB2'],
  ['claret', '#7A1F3D'],
  ['red', PITCH_COLORS.away],
  ['orange', '#F27A1A'],
  ['yellow', '#FFDD00'],
  ['green', '#0B5D34'],
  ['black', '#16181A'],
  ['white', '#FFFFFF'],
] as const;

type ColorPickerSheetProps = {
  readonly title: string;
  /** #RRGGBB. */
  readonly value: string;
  /** Receives #RRGGBB once, as the sheet closes. */
  readonly onChange: (color: string) => void;
  /** Adds a button that restores the default colour. */
  readonly onReset?: () => void;
  readonly onClose: () => void;
};

function CustomColorPicker({
  value,
  onChange,
}: Pick<ColorPickerSheetProps, 'value' | 'onChange'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [color, setColor] = useState(value);
  return (
    <View style={styles.picker}>
      <ColorPicker
        value={value}
        thumbSize={32}
        sliderThickness={28}
        boundedThumb
        style={styles.controls}
        onCompleteJS={({ hex }) => setColor(hex.slice(0, 7).toUpperCase())}
      >
        <Panel1 style={styles.panel} accessibilityLabel={t('board.colorPicker.shade')} />
        <HueSlider style={styles.slider} accessibilityLabel={t('board.colorPicker.hue')} />
      </ColorPicker>
      <View style={styles.result}>
        <View style={[styles.swatch, styles.preview, { backgroundColor: color }]} />
        <Button
          label={t('board.colorPicker.apply')}
          style={styles.apply}
          onPress={() => onChange(color)}
        />
      </View>
    </View>
  );
}

/** A swatch applies at once; a custom colour applies with its button. */
export function ColorPickerSheet({
  title,
  value,
  onChange,
  onReset,
  onClose,
}: ColorPickerSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(false);
  const applyColor = (color: string): void => {
    onClose();
    onChange(color);
  };
  return (
    <BottomSheet title={title} onClose={onClose}>
      {isCustom ? (
        <CustomColorPicker value={value} onChange={applyColor} />
      ) : (
        <>
          <View style={styles.swatches}>
            {SWATCHES.map(([name, color]) => {
              const isSelected = color === value.toUpperCase();
              return (
                <Touchable
                  key={name}
                  accessibilityLabel={t(`board.colorPicker.names.${name}`)}
                  aria-selected={isSelected}
                  style={styles.cell}
                  onPress={() => applyColor(color)}
                >
                  <View style={[styles.ring, isSelected && styles.selectedRing]}>
                    <View style={[styles.swatch, { backgroundColor: color }]} />
                  </View>
                </Touchable>
              );
            })}
          </View>
          <Button
            label={t('board.colorPicker.custom')}
            icon="color-palette-outline"
            variant="outlined"
            onPress={() => setIsCustom(true)}
          />
          {onReset && (
            <Button
              label={t('board.colorPicker.reset')}
              variant="text"
              isCompact
              onPress={() => {
                onClose();
                onReset();
              }}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { width: '16.6%', minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  picker: { gap: SPACING.lg },
  controls: { gap: SPACING.lg },
  panel: { height: 170, borderRadius: RADIUS.button },
  slider: { borderRadius: RADIUS.pill },
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  preview: { width: 54, height: 54 },
  apply: { flex: 1 },
}));
