import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { EVALUATIONS } from '../../../schemas/teams';

/** The evaluation as a figure above five dots. */
export function EvaluationMark({ evaluation }: { readonly evaluation: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <AppText
        variant="number"
        color="successText"
        accessibilityLabel={t('teams.reports.evaluationLabel', { evaluation })}
      >
        {evaluation}
      </AppText>
      <View style={styles.dots}>
        {EVALUATIONS.map((value) => (
          <View key={value} style={[styles.dot, value <= evaluation && styles.filledDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 50,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 9,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.successContainer,
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.chartSoft },
  filledDot: { backgroundColor: colors.chartStrong },
}));
