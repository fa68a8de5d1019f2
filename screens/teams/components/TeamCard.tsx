import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import type { TeamSummary } from '../../../state/teams/teamSelectors';
import { describeTeam } from '../teamText';
import { KitShirt } from './KitShirt';

export function TeamCard({ team, playerCount }: TeamSummary): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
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
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
