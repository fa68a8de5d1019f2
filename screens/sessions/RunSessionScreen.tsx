import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { LoadingState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { RADIUS, SPACING } from '../../constants/theme';
import { getBlockTitle } from '../../domain/sessions/sessionText';
import { shortenText } from '../../domain/text/shortenText';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useTactic } from '../../hooks/useTactic';
import { createStylesHook } from '../../hooks/useTheme';
import type { Session } from '../../schemas/collections';
import { saveSessionRun } from '../../state/sessions/sessionRunActions';
import { CountdownPanel } from './components/CountdownPanel';
import { RunningBlock } from './components/RunningBlock';
import { useSessionRun } from './hooks/useSessionRun';

const MAX_NEXT_TITLE_LENGTH = 36;
const MIN_STEP_INTERVAL_MS = 500;

function SessionRunner({ session }: { readonly session: Session }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { run, changeRun, openBlock } = useSessionRun(session);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { blocks } = session;
  const blockIndex = blocks.findIndex(({ id }) => id === run?.blockId);
  const block = blocks[blockIndex];
  const nextBlock = blocks[blockIndex + 1];
  const nextTactic = useTactic(nextBlock?.tacticId ?? null);
  const lastStepTime = useRef(-Infinity);

  if (!run || !block) {
    return (
      <ScreenLayout header={<BackHeader title={session.title} />}>
        <LoadingState />
      </ScreenLayout>
    );
  }

  /** A double tap would skip a block, or finish the session from the last but one. */
  const stepOnce = (step: () => void): void => {
    const now = store.services.clock.getTime();
    if (Math.abs(now - lastStepTime.current) < MIN_STEP_INTERVAL_MS) return;
    lastStepTime.current = now;
    step();
  };

  const finishSession = (): void => {
    saveSessionRun(store, null);
    navigation.goBack();
    showToast({ message: t('sessions.run.finished') });
  };

  const controls = (
    <>
      <CountdownPanel run={run} blockMinutes={block.minutes} onChange={changeRun} />
      <View style={styles.navigation}>
        <IconButton
          icon={blockIndex === 0 ? 'refresh' : 'play-skip-back'}
          variant="outlined"
          label={t(blockIndex === 0 ? 'sessions.run.restart' : 'sessions.run.previous')}
          style={styles.previous}
          onPress={() => stepOnce(() => openBlock(Math.max(blockIndex - 1, 0)))}
        />
        {nextBlock ? (
          <Button
            label={t('sessions.run.next', {
              title: shortenText(getBlockTitle(nextBlock, nextTactic), MAX_NEXT_TITLE_LENGTH),
            })}
            style={styles.next}
            onPress={() => stepOnce(() => openBlock(blockIndex + 1))}
          />
        ) : (
          <Button
            icon="checkmark"
            label={t('sessions.run.finish')}
            style={styles.next}
            onPress={() => stepOnce(finishSession)}
          />
        )}
      </View>
    </>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      isFullWidth={isLandscape}
      header={
        <BackHeader
          title={session.title}
          subtitle={t('sessions.run.position', { position: blockIndex + 1, total: blocks.length })}
        />
      }
    >
      <View style={styles.progress} aria-hidden>
        {blocks.map(({ id, minutes }, index) => (
          <View
            key={id}
            style={[
              styles.segment,
              { flex: minutes },
              index < blockIndex && styles.finishedSegment,
              index === blockIndex && styles.currentSegment,
            ]}
          />
        ))}
      </View>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <RunningBlock key={block.id} block={block} nextTactic={nextTactic} />
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>{controls}</View>
      </View>
    </ScreenLayout>
  );
}

export function RunSessionScreen({ route }: ScreenProps<'RunSession'>): ReactElement {
  const session = useAppState((state) => state.records.sessions.get(route.params.sessionId));
  return session?.blocks.length ? <SessionRunner session={session} /> : <MissingRecordScreen />;
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  segment: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  finishedSegment: { backgroundColor: colors.chartStrong },
  currentSegment: { backgroundColor: colors.primary },
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  landscapeControls: { width: 340, justifyContent: 'flex-end', paddingLeft: 0 },
  navigation: { flexDirection: 'row', gap: SPACING.sm },
  previous: { width: 54, height: 54, borderRadius: RADIUS.button, borderColor: colors.outline },
  next: { flex: 1 },
}));
