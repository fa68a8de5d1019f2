import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { createStylesHook } from '../../../hooks/useTheme';
import { selectNextMatches } from '../../../state/teams/selectNextMatches';
import type { TeamSummary } from '../../../state/teams/teamSelectors';
import { describeTeam } from '../teamText';
import { KitShirt } from './KitShirt';

type TeamCardProps = TeamSummary & { readonly today: string };

export function TeamCard({ team, playerCount, today }: TeamCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const nextMatch = useAppState((state) => selectNextMatches(state, today).get(team.id));
  const description = describeTeam(team);
  return (
    <Touchable
      style={styles.container}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      <Card>
        <View style={styles.row}>
          <KitShirt kitColor={team.kitColor} />
          <View style={styles.text}>
            <AppText variant="section" accessibilityRole="text" numberOfLines={2}>
              {team.name}
            </AppText>
            {description !== '' && (
              <AppText variant="secondary" numberOfLines={2}>
                {description}
              </AppText>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="outline" />
        </View>
        <View style={styles.badges}>
          <Badge label={t('teams.playerCount', { count: playerCount })} />
          <Badge label={t('teams.format.summary', team)} />
        </View>
        {nextMatch?.match && (
          <View style={styles.nextMatch}>
            <View style={styles.text}>
              <AppText variant="label">{t('teams.nextMatch.label')}</AppText>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {t(`teams.nextMatch.${nextMatch.match.homeAway}`, {
                  opponent: nextMatch.match.opponent,
                })}
              </AppText>
            </View>
            <AppText variant="numberSmall">
              {formatDate(nextMatch.event.start, 'weekdayDayMonth')}
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  nextMatch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
