import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import type { Membership } from '../../schemas/account';
import { switchWorkspace } from '../../state/account/workspaceActions';
import { RowGroup } from '../ui/Card';
import { RadioRow } from './RadioRow';

export function describeMembership(
  { workspace, member, isRevoked }: Membership,
  t: TFunction,
): string {
  if (isRevoked) return t('club.workspaces.revoked');
  return t('club.workspaces.summary', {
    kind: t(`club.kinds.${workspace.kind}`),
    role: t(`common.roles.${member.role}`),
  });
}

/** Opens the workspace that the user picks. */
export function WorkspaceList({
  memberships,
}: {
  readonly memberships: readonly Membership[];
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const activeWorkspaceId = useAppState((state) => state.account?.activeWorkspaceId);
  return (
    <RowGroup>
      {memberships.map((membership) => {
        const { id, name, kind } = membership.workspace;
        return (
          <RadioRow
            key={id}
            title={name}
            subtitle={describeMembership(membership, t)}
            icon={kind === 'club' ? 'shield-outline' : 'clipboard-outline'}
            isSelected={id === activeWorkspaceId}
            onPress={() => runAction(() => switchWorkspace(store, id))}
          />
        );
      })}
    </RowGroup>
  );
}
