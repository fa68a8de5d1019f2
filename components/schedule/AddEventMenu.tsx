import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../ui/ActionSheet';

type AddEventMenuProps = {
  readonly teamId?: string;
  readonly date?: string;
  readonly onClose: () => void;
};

export function AddEventMenu({ teamId, date, onClose }: AddEventMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      title={t('schedule.addEvent')}
      onClose={onClose}
      actions={[
        {
          title: t('schedule.kinds.training'),
          subtitle: t('schedule.add.trainingHint'),
          icon: 'stopwatch-outline',
          onPress: () => navigation.navigate('EventForm', { kind: 'training', teamId, date }),
        },
        {
          title: t('schedule.kinds.match'),
          subtitle: t('schedule.add.matchHint'),
          icon: 'football-outline',
          onPress: () => navigation.navigate('EventForm', { kind: 'match', teamId, date }),
        },
        {
          title: t('schedule.add.import'),
          subtitle: t('schedule.add.importHint'),
          icon: 'download-outline',
          onPress: () => navigation.navigate('CalendarImport', { teamId }),
        },
      ]}
    />
  );
}
