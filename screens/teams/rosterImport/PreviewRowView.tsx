import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { Notice } from '../../../components/ui/Notice';
import { SPACING } from '../../../constants/theme';
import { getAdditionKind } from '../../../domain/teams/planRosterAdditions';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { SelectablePlayerRow } from '../components/SelectablePlayerRow';
import { joinDetails } from '../teamText';
import type { PreviewRow } from './useRosterPreview';

const MAX_QUOTED_LENGTH = 60;

type PreviewRowViewProps = {
  readonly row: PreviewRow;
  readonly kitColor: string;
  readonly isSelected: boolean;
  readonly onToggle: () => void;
};

function AdditionRow({
  row: { addition },
  kitColor,
  isSelected,
  onToggle,
}: PreviewRowViewProps): ReactElement | null {
  const { formatDate } = useDateFormatter();
  const { t } = useTranslation();
  if (!addition) return null;
  const { profile } = addition;
  const kind = getAdditionKind(addition);
  if (kind === 'unchanged')
    return (
      <PlayerRow
        player={profile}
        kitColor={kitColor}
        subtitle={t('rosterImport.kinds.unchanged')}
      />
    );
  const lines = [
    joinDetails([
      profile.position,
      profile.birthDate && formatDate(profile.birthDate, 'dayMonthYear'),
    ]),
    ...profile.contacts.map(({ name, email, phone }) => joinDetails([name, email, phone])),
  ];
  return (
    <SelectablePlayerRow
      player={profile}
      kitColor={kitColor}
      subtitle={kind === 'new' ? lines.filter(Boolean).join('\n') : t(`rosterImport.kinds.${kind}`)}
      isSelected={isSelected}
      onPress={onToggle}
    />
  );
}

export function PreviewRowView(props: PreviewRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { addition, problems } = props.row;
  return (
    <>
      <AdditionRow {...props} />
      {problems.length > 0 && (
        <View style={[styles.problems, addition === null && styles.skippedRow]}>
          {problems.map(({ kind, rowNumber, value, savedValue = '' }, index) => (
            <Notice
              key={index}
              tone="warning"
              icon="alert-circle-outline"
              message={t(`rosterImport.problems.${kind}`, {
                rowNumber,
                value:
                  value.length > MAX_QUOTED_LENGTH
                    ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
                    : value,
                savedValue,
              })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problems: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  skippedRow: { paddingTop: SPACING.md },
});
