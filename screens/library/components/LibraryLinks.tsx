import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useTrashItems } from '../hooks/useTrashItems';

export function LibraryLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trashCount = useTrashItems().length;
  return (
    <RowGroup>
      <ListRow
        icon="book-outline"
        title={t('library.starter.title')}
        subtitle={t('library.starter.summary')}
        onPress={() => navigation.navigate('StarterDrills')}
      />
      {trashCount > 0 && (
        <ListRow
          icon="trash-outline"
          title={t('library.trash.title')}
          subtitle={t('library.tacticCount', { count: trashCount })}
          onPress={() => navigation.navigate('Trash')}
        />
      )}
    </RowGroup>
  );
}
