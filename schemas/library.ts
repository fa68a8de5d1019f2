import { z } from 'zod';

import { MAX_BOARD_TEXT_LENGTH } from '../constants/limits';
import {
  createRequiredTextSchema,
  hexColorSchema,
  notesSchema,
  recordIdSchema,
} from './primitives';

export const TACTIC_TYPES = [
  'exercise',
  'setPiece',
  'formation',
  'lineup',
  'strategy',
  'matchTactic',
] as const;
export const PITCH_AREAS = ['full', 'half', 'third'] as const;
export const PITCH_MARKINGS = ['11v11', '9v9', '7v7', '5v5', 'plain'] as const;
export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_TACTIC_NAME_LENGTH = 80;

export type TacticType = (typeof TACTIC_TYPES)[number];
export type PitchArea = (typeof PITCH_AREAS)[number];
export type PitchMarkings = (typeof PITCH_MARKINGS)[number];

export const folderFieldsSchema = z.object({
  parentId: recordIdSchema.nullable(),
  name: createRequiredTextSchema(MAX_FOLDER_NAME_LENGTH),
  sortIndex: z.int(),
});

export const tacticFieldsSchema = z.object({
  folderId: recordIdSchema.nullable(),
  name: createRequiredTextSchema(MAX_TACTIC_NAME_LENGTH),
  type: z.enum(TACTIC_TYPES),
  pitch: z.enum(PITCH_AREAS),
  markings: z.enum(PITCH_MARKINGS),
  tags: z.array(createRequiredTextSchema(30)).max(20),
  notes: notesSchema,
  homeColor: hexColorSchema,
  awayColor: hexColorSchema,
  /** JSON text of the frames, objects and positions. It is validated when first used. */
  board: z.string().max(MAX_BOARD_TEXT_LENGTH),
  conflictOf: recordIdSchema.nullable(),
});
