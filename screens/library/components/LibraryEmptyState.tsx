import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/ui/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

export function LibraryEmptyState(): ReactElement {
  const { t } = useTranslation();
  const { startNewTactic } = useLibraryCommands();
  return (
    <View style={styles.container}>
      <EmptyState
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        action={{
          label: t('common.actions.create'),
          icon: 'add',
          onPress: () => startNewTactic(null),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.md } });
