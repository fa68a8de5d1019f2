import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardPlayer } from '../../components/board/BoardPlayer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { createPitchLayout } from '../../domain/board/pitchLayout';
import { formatTacticName } from '../../domain/library/tacticNames';
import { isStarterDrill } from '../../domain/starterDrills/starterDrillCatalog';
import { useAppState } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTactic } from '../../hooks/useTactic';
import type { Tactic } from '../../schemas/collections';
import { selectColleagueName } from '../../state/library/librarySelectors';
import { DrillGuideCards, GuideCard } from './components/DrillGuideCards';

/** Leaves room for the title and the footer, so that the whole pitch shows without scrolling. */
const MAX_PLAYER_HEIGHT_RATIO = 0.58;

function FittedBoardPlayer({ tactic }: { readonly tactic: Tactic }): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = createPitchLayout(tactic);
  const columnWidth = Math.min(window.width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const width = columnWidth - 2 * SPACING.gutter;
  const height = Math.min(
    (width * layout.height) / layout.width,
    window.height * MAX_PLAYER_HEIGHT_RATIO,
  );
  return <BoardPlayer tactic={tactic} width={width} height={height} />;
}

/** Shows a starter drill or a colleague's tactic, which the user cannot change. */
export function TacticPreviewScreen({ route }: ScreenProps<'TacticPreview'>): ReactElement {
  const { tacticId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const tactic = useTactic(tacticId);
  const ownerName = useAppState((state) => selectColleagueName(state, tactic?.ownerId ?? ''));
  if (!tactic) return <MissingRecordScreen />;

  const guide = isStarterDrill(tactic) ? tactic.guide : null;
  const label = guide?.theme ?? ownerName ?? t(`common.tacticTypes.${tactic.type}`);
  const title = formatTacticName(tactic, t);
  const headerActions = (
    <>
      <IconButton
        icon="expand-outline"
        label={t('library.tactic.present')}
        onPress={() => navigation.navigate('TacticPresenter', { tacticId })}
      />
      <IconButton
        icon="share-outline"
        label={t('common.actions.share')}
        onPress={() => navigation.navigate('Share', { subject: { kind: 'tactic', tacticId } })}
      />
    </>
  );
  return (
    <ScreenLayout
      header={
        <BackHeader {...(isShortWindow && { title, subtitle: label })} actions={headerActions} />
      }
      footer={
        <Button
          icon="create-outline"
          label={t('library.tactic.editCopy')}
          onPress={() => navigation.navigate('TacticEditor', { tacticId })}
        />
      }
    >
      {!isShortWindow && <PageTitle label={label} title={title} />}
      <FittedBoardPlayer tactic={tactic} />
      {guide && <DrillGuideCards guide={guide} />}
      {!guide && tactic.notes !== '' && (
        <GuideCard title={t('library.tactic.notes')}>
          <AppText>{tactic.notes}</AppText>
        </GuideCard>
      )}
    </ScreenLayout>
  );
}
