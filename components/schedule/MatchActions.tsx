import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { canManageTeam } from '../../domain/permissions/permissions';
import { useAppState } from '../../hooks/useAppStore';
import type { Match } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { Button } from '../ui/Button';

/** The next steps for a match, by its status and the user's role. */
export function MatchActions({ match }: { readonly match: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppState((state) => state.matchSummaries.get(match.id)?.status ?? 'scheduled');
  const canManage = useAppState((state) => canManageTeam(selectActor(state), match.teamId));
  const params = { matchId: match.id };
  return (
    <View style={styles.row}>
      {status === 'scheduled' && canManage && (
        <Button
          variant="outlined"
          isCompact
          label={t('schedule.card.lineup', {
            count: match.lineup.length,
            total: match.playersPerSide,
          })}
          style={styles.button}
          onPress={() => navigation.navigate('Lineup', params)}
        />
      )}
      {status === 'final' ? (
        <Button
          variant="outlined"
          isCompact
          label={t('schedule.card.report')}
          style={styles.button}
          onPress={() => navigation.navigate('MatchReport', params)}
        />
      ) : (
        <Button
          isCompact
          label={t('schedule.card.scorebook')}
          style={styles.button}
          onPress={() => navigation.navigate('Scorebook', params)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
