import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '../../../components/account/RadioRow';
import { RowGroup } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useAppState } from '../../../hooks/useAppStore';
import type { Role } from '../../../schemas/account';
import { selectTeams } from '../../../state/teams/teamSelectors';

const ROLE_ICONS = {
  admin: 'shield-checkmark-outline',
  coach: 'clipboard-outline',
  scorer: 'stopwatch-outline',
} as const;

export type Access<Value extends Role = Role> = {
  readonly role: Value;
  readonly teamIds: string[];
};

type AccessFieldsProps<Value extends Role> = {
  readonly roles: readonly Value[];
  readonly value: Access<Value>;
  readonly onChange: (access: Access<Value>) => void;
};

/** Edits a member's role and teams. */
export function AccessFields<Value extends Role>({
  roles,
  value,
  onChange,
}: AccessFieldsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const teams = useAppState(selectTeams);
  const teamRows = teams.map(({ id, name }) => (
    <SwitchRow
      key={id}
      title={name}
      value={value.teamIds.includes(id)}
      onChange={() => onChange({ ...value, teamIds: xor(value.teamIds, [id]) })}
    />
  ));
  return (
    <>
      <Section title={t('club.access.role')}>
        <RowGroup>
          {roles.map((role) => (
            <RadioRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`common.roles.${role as Role}`)}
              subtitle={t(`club.access.roles.${role as Role}`)}
              isSelected={role === value.role}
              onPress={() => onChange({ ...value, role })}
            />
          ))}
        </RowGroup>
      </Section>
      {value.role !== 'admin' && (
        <Section title={t('club.access.teams')}>
          {teams.length > 0 ? (
            <RowGroup>{teamRows}</RowGroup>
          ) : (
            <Notice message={t('club.access.noTeams')} />
          )}
        </Section>
      )}
    </>
  );
}
