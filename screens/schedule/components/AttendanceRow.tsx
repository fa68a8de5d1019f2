import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { AppText } from '../../../components/ui/AppText';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { TONE_COLORS, type Tone } from '../../../components/ui/tones';
import { getFullName } from '../../../domain/teams/playerNames';
import type { Player } from '../../../schemas/collections';
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '../../../schemas/schedule';

const STATUS_STYLES = {
  present: { icon: 'checkmark-circle', tone: 'success' },
  late: { icon: 'time', tone: 'warning' },
  absent: { icon: 'close-circle', tone: 'danger' },
  excused: { icon: 'remove-circle', tone: 'neutral' },
} as const satisfies Record<AttendanceStatus, { icon: IconName; tone: Tone }>;

type AttendanceRowProps = {
  readonly player: Player;
  readonly kitColor: string;
  readonly status: AttendanceStatus | undefined;
  readonly onChange: (status: AttendanceStatus | undefined) => void;
};

/** A tap switches between present and absent. The menu offers every status. */
export function AttendanceRow({
  player,
  kitColor,
  status,
  onChange,
}: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = getFullName(player);
  const getStatusText = (value: AttendanceStatus | undefined): string =>
    value ? t(`schedule.attendance.statuses.${value}`) : t('common.notSet');
  const statusText = getStatusText(status);
  const color = status ? TONE_COLORS[STATUS_STYLES[status].tone].text : 'outline';
  return (
    <>
      <PlayerRow
        player={player}
        kitColor={kitColor}
        subtitle=""
        accessibilityLabel={t('schedule.attendance.statusLabel', { name, status: statusText })}
        onPress={() => onChange(status === 'present' ? 'absent' : 'present')}
        trailing={
          <>
            {status && status !== 'present' && (
              <AppText variant="secondaryStrong" color={color} style={styles.status}>
                {statusText}
              </AppText>
            )}
            <Icon
              name={status ? STATUS_STYLES[status].icon : 'ellipse-outline'}
              size={28}
              color={color}
            />
          </>
        }
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={t('schedule.attendance.chooseStatus', { name })}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
      {isChoosing && (
        <OptionSheet<AttendanceStatus | undefined>
          title={name}
          options={[...ATTENDANCE_STATUSES, undefined].map((value) => ({
            value,
            label: getStatusText(value),
          }))}
          value={status}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { marginRight: -6 } });
