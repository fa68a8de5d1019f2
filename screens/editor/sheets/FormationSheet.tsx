import { uniq } from 'es-toolkit/array';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '../../../components/board/BoardThumbnail';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { fillWithSquad } from '../../../domain/board/assignPlayers';
import { createEmptyBoard, serializeBoard } from '../../../domain/board/boardCodec';
import { listPlayerPositions } from '../../../domain/board/boardQueries';
import {
  applyFormation,
  FORMATIONS,
  getMarkingsForPlayerCount,
  type Formation,
  type Side,
} from '../../../domain/board/formations';
import type { TeamColors } from '../../../domain/board/drawing/objectShapes';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { applyBoardEdit } from '../../../state/editor/editorSession';
import { insertFormation } from '../../../state/editor/formationActions';
import { selectRoster, selectTeams } from '../../../state/teams/teamSelectors';
import { useEditorSession, useEditorState } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

const SIDES = ['both', 'home', 'away'] as const;
const PLAYER_COUNTS = uniq([11, 9, 7, 5, ...FORMATIONS.map(({ playerCount }) => playerCount)]);
const PLAYER_COUNTS_BY_MARKINGS = { '11v11': 11, '9v9': 9, '7v7': 7, '5v5': 5, plain: 11 };

type FormationCardProps = {
  readonly formation: Formation;
  readonly side: Side;
  readonly colors: TeamColors;
  readonly onPress: () => void;
};

function FormationCard({ formation, side, colors, onPress }: FormationCardProps): ReactElement {
  const board = useMemo(
    () => serializeBoard(applyFormation(createEmptyBoard(), 0, formation, side)),
    [formation, side],
  );
  const markings = getMarkingsForPlayerCount(formation.playerCount);
  return (
    <Touchable accessibilityLabel={formation.name} style={styles.card} onPress={onPress}>
      <BoardThumbnail
        tactic={{ ...colors, pitch: 'full', markings, board }}
        width={74}
        height={104}
        isCropped={false}
      />
      <AppText variant="numberSmall" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {formation.name}
      </AppText>
    </Touchable>
  );
}

/** A tap on a formation places it, with the chosen team's names. */
export function FormationSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const session = useEditorSession();
  const runAction = useRunAction();
  const teams = useAppState(selectTeams);
  const { board, frameIndex, fields } = useEditorState((state) => state);
  const countPlayers = (team: Side): number => listPlayerPositions(board, team, frameIndex).length;
  const isSingleTeam =
    countPlayers('home') > 0 || fields.type === 'formation' || fields.type === 'lineup';
  const [side, setSide] = useState<(typeof SIDES)[number]>(isSingleTeam ? 'home' : 'both');
  const [playerCount, setPlayerCount] = useState(PLAYER_COUNTS_BY_MARKINGS[fields.markings]);
  const [teamId, setTeamId] = useState<string | null>(null);
  const namedSide = side === 'both' ? 'home' : side;
  const squad = teamId === null ? [] : selectRoster(store.getState(), teamId);

  const chooseTeam = (id: string | null): void => {
    const team = teams.find((candidate) => candidate.id === id);
    if (team && board.objects.length === 0) setPlayerCount(team.playersPerSide);
    setTeamId(id);
  };
  const finish = (action: () => void): void => {
    onClose();
    void runAction(action);
  };
  return (
    <BottomSheet title={t('editor.formations.title')} onClose={onClose}>
      <SegmentedControl
        options={SIDES.map((value) => ({ value, label: t(`editor.formations.sides.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      {teams.length > 0 && (
        <Field label={t('editor.formations.names')}>
          <ChipGroup
            options={[
              { value: null, label: t('editor.formations.numbersOnly') },
              ...teams.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={teamId}
            onChange={chooseTeam}
          />
        </Field>
      )}
      {squad.length > 0 && countPlayers(namedSide) > 0 && (
        <Button
          label={t('editor.formations.namesOnly')}
          variant="outlined"
          isCompact
          onPress={() =>
            finish(() =>
              applyBoardEdit(session, () => fillWithSquad(board, frameIndex, namedSide, squad)),
            )
          }
        />
      )}
      <Field label={t('editor.formations.shape')}>
        <ChipGroup
          options={PLAYER_COUNTS.map((value) => ({
            value,
            label: t('editor.formations.format', { playerCount: value }),
          }))}
          value={playerCount}
          onChange={setPlayerCount}
        />
      </Field>
      <View style={styles.cards}>
        {FORMATIONS.filter((formation) => formation.playerCount === playerCount).map(
          (formation) => (
            <FormationCard
              key={formation.name}
              formation={formation}
              side={namedSide}
              colors={fields}
              onPress={() => finish(() => insertFormation(session, formation, side, squad))}
            />
          ),
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  card: { width: '25%', alignItems: 'center', gap: 2 },
});
