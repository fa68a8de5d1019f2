import type { starterDrills } from '../../locales/en/starterDrills';
import type { TacticType } from '../../schemas/library';
import type { BoardScript } from '../board/composeBoard';
import type { PitchSettings } from '../board/pitchLayout';

export type DrillTheme = keyof typeof starterDrills.themes;

export type DrillDefinition = PitchSettings & {
  /** Names the drill's text in the locale. Sessions store an id made from it, so it never changes. */
  readonly key: keyof typeof starterDrills.drills;
  readonly type: TacticType;
  readonly minAge: number;
  /** Omitted when the drill suits adults too. */
  readonly maxAge?: number;
  readonly minutes: number;
  readonly script: BoardScript;
};
