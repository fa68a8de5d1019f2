import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ChipGroup, type SelectionProps } from '../../../components/ui/Chip';
import { useThemeColors } from '../../../hooks/useTheme';

type QuestionCardProps<Value> = SelectionProps<Value> & {
  readonly question: string;
  readonly hint: string;
};

/** Asks how to read values that have two meanings. */
export function QuestionCard<Value>({
  question,
  hint,
  ...selectionProps
}: QuestionCardProps<Value>): ReactElement {
  const colors = useThemeColors();
  return (
    <Card style={{ backgroundColor: colors.primaryContainer }}>
      <View>
        <AppText variant="row">{question}</AppText>
        <AppText variant="secondary" color="textPrimary">
          {hint}
        </AppText>
      </View>
      <ChipGroup isWrapped {...selectionProps} />
    </Card>
  );
}
