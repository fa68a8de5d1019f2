import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { showToast } from '../../../components/ui/ToastOutlet';
import { SPACING } from '../../../constants/theme';
import { canInviteContact, toDialableNumber } from '../../../domain/teams/contacts';
import type { Contact } from '../../../schemas/collections';
import { joinDetails } from '../teamText';
import { InviteButton } from './InviteButton';

function openLink(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'error', message: failureMessage }));
}

export function ContactRow({ contact }: { readonly contact: Contact }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { id: contactId, playerId, name, relation, email, phone } = contact;
  const addressText = canInviteContact(contact) ? email : t('teams.contacts.noAddress');
  return (
    <View>
      <ListRow
        title={name}
        subtitle={[joinDetails([relation, phone]), addressText].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('ContactForm', { playerId, contactId })}
      />
      <View style={styles.actions}>
        <InviteButton contact={contact} />
        <View style={styles.spacer} />
        {phone !== null && (
          <IconButton
            icon="call-outline"
            variant="outlined"
            label={t('teams.contacts.call', { name })}
            onPress={() =>
              openLink(`tel:${toDialableNumber(phone)}`, t('teams.contacts.cannotCall'))
            }
          />
        )}
        {email !== null && (
          <IconButton
            icon="mail-outline"
            variant="outlined"
            label={t('teams.contacts.email', { name })}
            onPress={() => openLink(`mailto:${email}`, t('teams.contacts.cannotEmail'))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  spacer: { flex: 1 },
});
