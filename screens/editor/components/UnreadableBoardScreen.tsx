import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';

/** Offers no edit, so that the stored board is never overwritten. */
export function UnreadableBoardScreen({ name }: { readonly name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<BackHeader title={name} />}>
      <EmptyState
        title={t('editor.unreadable.title')}
        message={t('editor.unreadable.message')}
        action={{ label: t('common.actions.close'), onPress: () => navigation.goBack() }}
      />
    </ScreenLayout>
  );
}
