import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';

/** Reaches sign-out and account deletion from a screen that has no Settings tab. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="person-outline"
      variant="outlined"
      label={t('settings.account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
