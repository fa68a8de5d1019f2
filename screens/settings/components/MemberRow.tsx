import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui/Badge';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppState } from '../../../hooks/useAppStore';
import type { Member } from '../../../schemas/account';
import { selectActor } from '../../../state/account/accountSelectors';
import { isAwaitingTeam } from '../../../state/account/memberSelectors';
import { selectTeams } from '../../../state/teams/teamSelectors';
import { Avatar } from './Avatar';

export function MemberRow({ member }: { readonly member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useAppState(selectActor);
  const teams = useAppState(selectTeams);
  const { userId, displayName } = member;
  const role = t(`common.roles.${member.role}`);

  const getSubtitle = (): string => {
    if (member.role === 'admin')
      return t('club.members.summary', { role, teams: t('club.members.allTeams') });
    const teamNames = teams.filter(({ id }) => member.teamIds.includes(id)).map(({ name }) => name);
    return teamNames.length > 0
      ? t('club.members.summary', { role, teams: teamNames.join(', ') })
      : role;
  };

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={userId === actor.userId ? t('club.members.you', { name: displayName }) : displayName}
      subtitle={getSubtitle()}
      trailing={
        isAwaitingTeam(member) ? (
          <Badge tone="warning" label={t('club.members.noTeam')} />
        ) : undefined
      }
      onPress={actor.role === 'admin' ? () => navigation.navigate('Member', { userId }) : undefined}
    />
  );
}
