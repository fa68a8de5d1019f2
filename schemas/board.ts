import { z } from 'zod';

import {
  MAX_BOARD_OBJECT_COUNT,
  MAX_FRAME_COUNT,
  MAX_FRAME_DURATION_MS,
  MIN_FRAME_DURATION_MS,
} from '../constants/limits';
import { hexColorSchema } from './primitives';

export const MAX_OBJECT_LABEL_LENGTH = 40;
export const MAX_ARROW_BEND = 0.6;
export const ARROW_STYLES = ['pass', 'run', 'dribble', 'shot'] as const;
export type ArrowStyle = (typeof ARROW_STYLES)[number];

const objectIdSchema = z.string().regex(/^\d{1,9}$/);
const coordinateSchema = z.number().min(0).max(1);
const offsetSchema = z.number().min(-1).max(1);
/** Distance of the curve's midpoint from its chord ÷ chord length. Positive is to the right. */
const bendSchema = z.number().min(-MAX_ARROW_BEND).max(MAX_ARROW_BEND);

const commonShape = {
  id: objectIdSchema,
  label: z.string().max(MAX_OBJECT_LABEL_LENGTH).optional(),
  /** Overrides the colour of the object's team or kind. */
  color: hexColorSchema.optional(),
  isPinned: z.boolean().optional(),
};

const boardObjectSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonShape,
    kind: z.literal('player'),
    team: z.enum(['home', 'away', 'neutral']),
    number: z.int().min(0).max(99).nullable(),
    isGoalkeeper: z.boolean().optional(),
  }),
  z.object({ ...commonShape, kind: z.enum(['ball', 'cone', 'goal', 'miniGoal', 'text']) }),
  // A zone is positioned by its centre.
  z.object({
    ...commonShape,
    kind: z.literal('zone'),
    width: coordinateSchema,
    height: coordinateSchema,
  }),
  // An arrow that moves nothing. It is positioned by its start; `vector` leads to its end.
  z.object({
    ...commonShape,
    kind: z.literal('arrow'),
    style: z.enum(ARROW_STYLES),
    vector: z.object({ x: offsetSchema, y: offsetSchema }),
    bend: bendSchema,
  }),
]);

const movementSchema = z.object({
  style: z.enum(ARROW_STYLES),
  /** Equals the object's position on the next frame, if there is a next frame. */
  end: z.object({ x: coordinateSchema, y: coordinateSchema }),
  bend: bendSchema,
  /** Set on a ball that follows this player's dribble. Such a movement has no arrow. */
  carrierId: objectIdSchema.optional(),
});

const storedFrameSchema = z.object({
  durationMs: z.int().min(MIN_FRAME_DURATION_MS).max(MAX_FRAME_DURATION_MS),
  /** [x, y, rotation]. A missing object holds its previous position; null removes it. */
  positions: z.record(
    objectIdSchema,
    z.tuple([coordinateSchema, coordinateSchema, z.number().min(0).max(360)]).nullable(),
  ),
  movements: z.record(objectIdSchema, movementSchema),
});

/** The JSON in a tactic's `board` field. See docs/board-format.md. */
export const storedBoardSchema = z.object({
  objects: z
    .array(boardObjectSchema)
    .max(MAX_BOARD_OBJECT_COUNT)
    .refine((objects) => new Set(objects.map(({ id }) => id)).size === objects.length),
  frames: z.array(storedFrameSchema).min(1).max(MAX_FRAME_COUNT),
});
/** Drops the later frames without validating them. */
export const firstFrameSchema = storedBoardSchema.extend({
  frames: z
    .array(z.unknown())
    .transform((frames) => frames.slice(0, 1))
    .pipe(storedBoardSchema.shape.frames),
});
export type StoredBoard = z.infer<typeof storedBoardSchema>;
export type StoredFrame = z.infer<typeof storedFrameSchema>;

export type BoardObject = Readonly<z.infer<typeof boardObjectSchema>>;
export type PlayerObject = Extract<BoardObject, { kind: 'player' }>;
export type BoardTeam = PlayerObject['team'];
export type Movement = Readonly<z.infer<typeof movementSchema>>;

/** On a board, x runs from the left touchline (0) to the right (1), and y down from the top goal. */
export type Point = { readonly x: number; readonly y: number };
/** `rotation` is in degrees, clockwise. */
export type Position = Point & { readonly rotation: number };

export type Frame = {
  /** Duration of the transition to the next frame. */
  readonly durationMs: number;
  /** Has an entry for every object that is visible on this frame, by object id. */
  readonly positions: Readonly<Record<string, Position>>;
  readonly movements: Readonly<Record<string, Movement>>;
};

export type Board = {
  readonly objects: readonly BoardObject[];
  readonly frames: readonly Frame[];
};
