import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { getFullName } from '../../domain/teams/playerNames';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { Contact, Player } from '../../schemas/collections';
import { contactFormSchema, type ContactValues } from '../../schemas/teamForms';
import { updateRecord } from '../../state/records/writeRecords';
import { createContact } from '../../state/teams/contactActions';
import { selectManagedPlayer } from '../../state/teams/playerSelectors';
import { SuggestionChips } from './components/SuggestionChips';
import { useDeleteWithUndo } from './hooks/useDeleteWithUndo';

const NEW_CONTACT: ContactValues = { name: '', relation: '', email: null, phone: null };
const RELATIONS = ['mother', 'father', 'parent', 'player'] as const;

type ContactFormProps = { readonly player: Player; readonly contact: Contact | undefined };

function ContactForm({ player, contact }: ContactFormProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { name, relation, email, phone } = contact ?? NEW_CONTACT;
  const { form, createSubmitHandler, allowExit } = useRecordForm(contactFormSchema, {
    name,
    relation,
    email,
    phone,
  });
  const { control } = form;
  const deleteContact = useDeleteWithUndo('contacts', t('teams.contactForm.deleted'), allowExit);
  const saveContact = createSubmitHandler((values, changes) => {
    if (contact) updateRecord(store, 'contacts', contact.id, changes);
    else createContact(store, player, values);
    allowExit();
    navigation.goBack();
  });
  return (
    <ScreenLayout
      header={
        <BackHeader
          title={t(contact ? 'teams.contactForm.editTitle' : 'teams.contactForm.newTitle')}
          subtitle={getFullName(player)}
          actions={
            contact && (
              <IconButton
                icon="trash-outline"
                label={t('teams.contactForm.delete')}
                onPress={() => deleteContact(contact.id)}
              />
            )
          }
        />
      }
      footer={<Button label={t('common.actions.save')} onPress={saveContact} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('teams.contactForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="relation" label={t('teams.contactForm.relation')} />
      <SuggestionChips
        control={control}
        name="relation"
        suggestions={RELATIONS.map((key) => t(`teams.relations.${key}`))}
      />
      <FormTextField
        control={control}
        name="email"
        isNullable
        label={t('teams.contactForm.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        isNullable
        label={t('teams.contactForm.phone')}
        keyboardType="phone-pad"
      />
    </ScreenLayout>
  );
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const { playerId, contactId } = route.params;
  const player = useAppState((state) => selectManagedPlayer(state, playerId));
  const contact = useAppState((state) => state.records.contacts.get(contactId ?? ''));
  if (!player || (contactId !== undefined && !contact)) return <MissingRecordScreen />;
  return <ContactForm player={player} contact={contact} />;
}
