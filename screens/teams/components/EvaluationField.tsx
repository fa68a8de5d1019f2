import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Field, FIELD_HEIGHT } from '../../../components/ui/Field';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { getEvaluationLabel } from '../../../domain/reports/getEvaluationLabel';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { createStylesHook } from '../../../hooks/useTheme';
import { EVALUATIONS } from '../../../schemas/teams';

type EvaluationFieldProps = {
  readonly value: number;
  readonly onChange: (value: number) => void;
};

export function EvaluationField({ value, onChange }: EvaluationFieldProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHapticFeedback();
  const { t } = useTranslation();
  return (
    <Field label={t('teams.report.evaluation')} hint={getEvaluationLabel(t, value)}>
      <View accessibilityRole="radiogroup" style={styles.row}>
        {EVALUATIONS.map((evaluation) => (
          <Touchable
            key={evaluation}
            accessibilityRole="radio"
            accessibilityLabel={`${evaluation}, ${getEvaluationLabel(t, evaluation)}`}
            aria-checked={evaluation === value}
            style={[styles.option, evaluation === value && styles.selected]}
            onPress={() => {
              playHaptic('selection');
              onChange(evaluation);
            }}
          >
            <AppText
              variant="number"
              color={evaluation === value ? 'onInverseSurface' : 'textPrimary'}
            >
              {evaluation}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
}));
