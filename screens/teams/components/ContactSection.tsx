import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { useAppState } from '../../../hooks/useAppStore';
import type { Player } from '../../../schemas/collections';
import { selectContacts } from '../../../state/teams/playerSelectors';
import { ContactRow } from './ContactRow';

export function ContactSection({ player }: { readonly player: Player }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const contacts = useAppState((state) => selectContacts(state, player));
  const openForm = (): void => navigation.navigate('ContactForm', { playerId: player.id });
  if (contacts.length === 0)
    return (
      <Section title={t('teams.contacts.title')}>
        <Button variant="dashed" icon="add" label={t('teams.contacts.add')} onPress={openForm} />
      </Section>
    );
  return (
    <Section
      title={t('teams.contacts.title')}
      trailing={
        <Button
          variant="text"
          isCompact
          icon="add"
          label={t('common.actions.add')}
          accessibilityLabel={t('teams.contacts.add')}
          onPress={openForm}
        />
      }
    >
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}
