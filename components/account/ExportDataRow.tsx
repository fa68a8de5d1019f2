import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useThemeColors } from '../../hooks/useTheme';
import { exportUserData } from '../../state/account/exportUserData';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/ToastOutlet';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const colors = useThemeColors();
  const { runAction, isRunning } = useAsyncAction();
  const runExport = async (): Promise<void> => {
    const [missingWorkspace] = await exportUserData(store);
    if (missingWorkspace)
      showToast({
        tone: 'error',
        message: t('settings.export.incomplete', { workspace: missingWorkspace.name }),
      });
  };
  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export.title')}
      subtitle={t('settings.export.subtitle')}
      trailing={isRunning && <ActivityIndicator color={colors.accentText} />}
      onPress={() => runAction(runExport)}
    />
  );
}
