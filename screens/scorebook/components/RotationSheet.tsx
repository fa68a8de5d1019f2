import { difference, xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Field } from '../../../components/ui/Field';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MAX_ROTATION_INTERVAL_MINUTES } from '../../../schemas/scorebookSettings';
import type { Rotation } from '../hooks/useRotation';
import { PlayerTileGrid } from './PlayerTile';

/** The row that shows the fair playing time setting and opens its sheet. */
export function RotationRow({
  rotation: { settings },
  onPress,
}: {
  readonly rotation: Rotation;
  readonly onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const subtitle = settings.isEnabled
    ? t('scorebook.rotation.enabled', { count: settings.intervalMinutes })
    : t('scorebook.rotation.disabled');
  return (
    <ListRow
      icon="timer-outline"
      title={t('scorebook.rotation.title')}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

type RotationSheetProps = {
  readonly rotation: Rotation;
  readonly benchIds: readonly string[];
  readonly onClose: () => void;
};

export function RotationSheet({ rotation, benchIds, onClose }: RotationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { settings, unavailableIds, updateSettings, setUnavailableIds } = rotation;
  return (
    <BottomSheet
      title={t('scorebook.rotation.title')}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchRow
          title={t('scorebook.rotation.enable')}
          subtitle={t('scorebook.rotation.explanation')}
          value={settings.isEnabled}
          onChange={(isEnabled) => updateSettings({ isEnabled })}
        />
        {settings.isEnabled && (
          <ListRow
            title={t('scorebook.rotation.interval')}
            action={
              <Stepper
                label={t('scorebook.rotation.intervalLabel')}
                value={settings.intervalMinutes}
                min={1}
                max={MAX_ROTATION_INTERVAL_MINUTES}
                formatValue={(count) => t('common.minutes', { count })}
                onChange={(intervalMinutes) => updateSettings({ intervalMinutes })}
              />
            }
          />
        )}
        {settings.isEnabled && (
          <SwitchRow
            title={t('scorebook.rotation.fixGoalkeeper')}
            value={settings.isGoalkeeperFixed}
            onChange={(isGoalkeeperFixed) => updateSettings({ isGoalkeeperFixed })}
          />
        )}
      </RowGroup>
      {settings.isEnabled && benchIds.length > 0 && (
        <Field
          label={t('scorebook.rotation.available')}
          hint={t('scorebook.rotation.availableHint')}
        >
          <PlayerTileGrid
            playerIds={benchIds}
            selectedIds={difference(benchIds, unavailableIds)}
            onPress={(playerId) => setUnavailableIds(xor(unavailableIds, [playerId]))}
          />
        </Field>
      )}
    </BottomSheet>
  );
}
