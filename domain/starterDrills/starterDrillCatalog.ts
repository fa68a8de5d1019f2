import { once } from 'es-toolkit/function';
import { kebabCase } from 'es-toolkit/string';
import type { TFunction } from 'i18next';

import { PITCH_COLORS } from '../../constants/theme';
import type { Tactic } from '../../schemas/collections';
import { serializeBoard } from '../board/boardCodec';
import { composeBoard } from '../board/composeBoard';
import type { DrillDefinition, DrillTheme } from './DrillDefinition';
import { DEFENDING_DRILLS } from './drills/defending';
import { FINISHING_DRILLS } from './drills/finishing';
import { POSSESSION_DRILLS } from './drills/possession';
import { SET_PIECE_DRILLS } from './drills/setPieces';
import { TEAM_SHAPE_DRILLS } from './drills/teamShapes';
import { TECHNIQUE_DRILLS } from './drills/technique';

const ID_PREFIX = 'starter-';

const DEFINITIONS_BY_THEME: Readonly<Record<DrillTheme, readonly DrillDefinition[]>> = {
  technique: TECHNIQUE_DRILLS,
  possession: POSSESSION_DRILLS,
  finishing: FINISHING_DRILLS,
  defending: DEFENDING_DRILLS,
  setPieces: SET_PIECE_DRILLS,
  teamShapes: TEAM_SHAPE_DRILLS,
};

export type DrillGuide = {
  readonly theme: string;
  readonly ages: string;
  readonly playerCount: number;
  readonly minutes: number;
  readonly setup: string;
  readonly coachingPoints: readonly string[];
  readonly progression: string;
};

/** A built-in drill in the shape of a tactic that no user owns. It is never stored or synced. */
export type StarterDrill = Tactic & { readonly guide: DrillGuide };
export type StarterDrillCatalog = ReadonlyMap<string, StarterDrill>;
type NoteHeadings = Readonly<Record<'setup' | 'coachingPoints' | 'progression', string>>;

export function isStarterDrillId(tacticId: string): boolean {
  return tacticId.startsWith(ID_PREFIX);
}

export function isStarterDrill(tactic: Tactic): tactic is StarterDrill {
  return isStarterDrillId(tactic.id);
}

function buildGuide(definition: DrillDefinition, theme: string, t: TFunction): DrillGuide {
  const { key, minAge, maxAge, minutes, script } = definition;
  const teams = [script.home, script.away, script.neutral];
  return {
    theme,
    ages:
      maxAge === undefined
        ? t('starterDrills.agesFrom', { minAge })
        : t('starterDrills.ageRange', { minAge, maxAge }),
    playerCount: teams.flatMap((players) => Object.keys(players ?? {})).length,
    minutes,
    setup: t(`starterDrills.drills.${key}.setup`),
    coachingPoints: t(`starterDrills.drills.${key}.points`, { returnObjects: true }),
    progression: t(`starterDrills.drills.${key}.progression`),
  };
}

function formatNotes(
  { setup, coachingPoints, progression }: DrillGuide,
  headings: NoteHeadings,
): string {
  const pointLines = coachingPoints.map((point) => `• ${point}`);
  return [
    [headings.setup, setup],
    [headings.coachingPoints, ...pointLines],
    [headings.progression, progression],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function buildDrill(
  definition: DrillDefinition,
  theme: string,
  headings: NoteHeadings,
  t: TFunction,
): StarterDrill {
  const { key, type, pitch, markings, script } = definition;
  const guide = buildGuide(definition, theme, t);
  const getBoardText = once(() => serializeBoard(composeBoard({ pitch, markings }, script)));
  return {
    id: `${ID_PREFIX}${kebabCase(key)}`,
    name: t(`starterDrills.drills.${key}.name`),
    type,
    pitch,
    markings,
    guide,
    tags: [guide.ages, guide.theme],
    notes: formatNotes(guide, headings),
    homeColor: PITCH_COLORS.home,
    awayColor: PITCH_COLORS.away,
    // Composed on first read, because a search needs only the text.
    get board() {
      return getBoardText();
    },
    folderId: null,
    conflictOf: null,
    createdBy: '',
    ownerId: '',
    deletedAt: null,
    creationVersion: { time: 0, deviceId: '' },
    fieldVersions: {},
    seenVersions: { '': 0 },
  };
}

export function buildStarterDrillCatalog(t: TFunction): StarterDrillCatalog {
  const headings = t('starterDrills.headings', { returnObjects: true });
  const drills = Object.entries(DEFINITIONS_BY_THEME).flatMap(([themeKey, definitions]) => {
    const theme = t(`starterDrills.themes.${themeKey as DrillTheme}`);
    return definitions.map((definition) => buildDrill(definition, theme, headings, t));
  });
  return new Map(drills.map((drill) => [drill.id, drill]));
}
