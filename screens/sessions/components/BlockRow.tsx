import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockThumbnail } from '../../../components/sessions/BlockThumbnail';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { getBlockTitle } from '../../../domain/sessions/sessionText';
import type { TimedBlock } from '../../../domain/sessions/sessionTimeline';
import { useTactic } from '../../../hooks/useTactic';

type BlockRowProps = {
  readonly block: TimedBlock;
  /** Absent in a read-only session, whose rows show their notes in full. */
  readonly handle?: ReactNode;
  readonly onPress?: () => void;
};

export function BlockRow({ block, handle, onPress }: BlockRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tactic = useTactic(block.tacticId);
  const isTacticMissing = block.tacticId !== null && !tactic;
  const Container = onPress ? Touchable : View;
  const thumbnail = (
    <BlockThumbnail
      tactic={tactic}
      icon={isTacticMissing ? 'alert-circle-outline' : 'timer-outline'}
      width={92}
      height={block.tacticId === null ? 48 : 68}
    />
  );
  return (
    <View style={styles.row}>
      {tactic ? (
        <Touchable
          accessibilityLabel={t('sessions.block.viewTactic', { name: tactic.name })}
          style={styles.thumbnail}
          onPress={() => navigation.navigate('TacticPreview', { tacticId: tactic.id })}
        >
          {thumbnail}
        </Touchable>
      ) : (
        <View style={styles.thumbnail}>{thumbnail}</View>
      )}
      <Container style={[styles.content, !handle && styles.lastContent]} onPress={onPress}>
        <AppText variant="label" style={styles.times}>
          {t('sessions.planner.blockTimes', {
            start: block.startMinute,
            end: block.endMinute,
            count: block.minutes,
          })}
        </AppText>
        <AppText variant="row" numberOfLines={2}>
          {getBlockTitle(block, tactic)}
        </AppText>
        {isTacticMissing && (
          <AppText variant="secondaryStrong" color="warningText">
            {t('sessions.planner.missingTactic')}
          </AppText>
        )}
        {block.notes !== '' && (
          <AppText variant="secondary" numberOfLines={handle ? 3 : undefined}>
            {block.notes}
          </AppText>
        )}
      </Container>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  thumbnail: { justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: 10 },
  content: { flex: 1, justifyContent: 'center', gap: 1, paddingVertical: 10 },
  lastContent: { paddingRight: SPACING.md },
  times: { letterSpacing: 0.5 },
});
