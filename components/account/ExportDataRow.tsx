import { useState, type ReactElement } from 'react';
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
  const [percent, setPercent] = useState(0);
  const runExport = async (): Promise<void> => {
    setPercent(0);
    const [missingWorkspace] = await exportUserData(store, (fraction) =>
      setPercent(Math.round(fraction * 100)),
    );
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
      subtitle={
        isRunning ? t('settings.export.progress', { percent }) : t('settings.export.subtitle')
      }
      trailing={isRunning && <ActivityIndicator color={colors.accentText} />}
      onPress={() => runAction(runExport)}
    />
  );
}
