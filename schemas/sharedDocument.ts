import { z } from 'zod';

import { MAX_SQUAD_SIZE } from '../constants/limits';
import { tacticFieldsSchema } from './library';
import { calendarDateSchema, notesSchema, recordIdSchema, timestampSchema } from './primitives';
import { regionSchema } from './region';
import { EVENT_KINDS } from './schedule';
import { SHARE_KINDS } from './shareSubject';
import { reportFieldsSchema } from './teams';

const MAX_ITEM_COUNT = 1000;

/** Display text, already translated and formatted. */
const textSchema = z.string().max(20_000);
const countSchema = z.int().min(0).max(1_000_000);
const evaluationSchema = reportFieldsSchema.shape.evaluation;

function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).max(MAX_ITEM_COUNT);
}

/** What buildBoardSvg needs of a tactic. */
const diagramSchema = tacticFieldsSchema.pick({
  pitch: true,
  markings: true,
  homeColor: true,
  awayColor: true,
  board: true,
});
export type Diagram = z.infer<typeof diagramSchema>;

/** The input of a builder in domain/charts/. */
const chartDataSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('shots'),
    intervals: createListSchema(
      z.object({ endMinute: countSchema, shotCount: countSchema, shotOnTargetCount: countSchema }),
    ),
  }),
  z.object({
    kind: z.literal('goals'),
    scores: createListSchema(z.object({ goalsFor: countSchema, goalsAgainst: countSchema })),
  }),
  z.object({
    kind: z.literal('evaluations'),
    points: createListSchema(z.object({ date: calendarDateSchema, evaluation: evaluationSchema })),
  }),
]);
export type ChartData = z.infer<typeof chartDataSchema>;

const sideSchema = z.object({ name: textSchema, goals: createListSchema(textSchema) });
const playerSchema = z.object({ number: textSchema, name: textSchema, detail: textSchema });

/** `title` is the section's heading. A section whose title is empty continues the one before it. */
function createSectionSchema<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): z.ZodObject<{ kind: z.ZodLiteral<Kind>; title: z.ZodString } & Shape> {
  return z.object({ kind: z.literal(kind), title: textSchema, ...shape });
}

const sectionSchema = z.discriminatedUnion('kind', [
  createSectionSchema('text', { text: notesSchema }),
  createSectionSchema('scoreboard', {
    caption: textSchema,
    team: sideSchema,
    opponent: sideSchema,
    score: textSchema,
    outcome: textSchema,
    isWin: z.boolean(),
  }),
  createSectionSchema('figures', {
    figures: createListSchema(z.object({ value: textSchema, label: textSchema })),
  }),
  createSectionSchema('chart', { data: chartDataSchema, caption: textSchema }),
  createSectionSchema('table', {
    /** The first heading is that of the name column. */
    headings: z.array(textSchema).max(30),
    /** `number` is null in a table whose rows are not players. */
    rows: createListSchema(
      playerSchema.extend({ number: textSchema.nullable(), cells: z.array(textSchema).max(30) }),
    ),
    footnote: textSchema,
  }),
  createSectionSchema('timeline', {
    entries: createListSchema(
      z.object({
        minute: textSchema,
        marker: z.enum(['goal', 'goalAgainst', 'yellowCard', 'redCard', 'other']),
        title: textSchema,
        detail: textSchema,
      }),
    ),
  }),
  createSectionSchema('evaluation', { caption: textSchema, evaluation: evaluationSchema }),
  createSectionSchema('report', {
    caption: textSchema,
    evaluation: evaluationSchema,
    text: notesSchema,
  }),
  createSectionSchema('agenda', {
    events: createListSchema(
      z.object({
        kind: z.enum(EVENT_KINDS),
        weekday: textSchema,
        day: textSchema,
        time: textSchema,
        timeCaption: textSchema,
        name: textSchema,
        detail: textSchema,
        isCancelled: z.boolean(),
      }),
    ),
  }),
  /** Every frame of a tactic. */
  createSectionSchema('frames', { diagram: diagramSchema }),
  /** One diagram beside its text: a session's block, or a tactic of a match. */
  createSectionSchema('activity', {
    caption: textSchema,
    name: textSchema,
    notes: notesSchema,
    description: notesSchema,
    diagram: diagramSchema.nullable(),
  }),
  createSectionSchema('lineup', {
    diagram: diagramSchema,
    starters: z.array(playerSchema).max(11),
    substitutes: z.array(playerSchema).max(MAX_SQUAD_SIZE),
  }),
]);
export type Section = z.infer<typeof sectionSchema>;
export type SectionOf<Kind extends Section['kind']> = Extract<Section, { kind: Kind }>;

/**
 * All that a PDF or a share page shows. It holds no record and no markup, so nothing that a builder
 * did not copy into it can be shared, and the server renders it without trusting the client.
 */
export const sharedDocumentSchema = z.object({
  kind: z.enum(SHARE_KINDS),
  /** The teams whose data it holds. Sharing it requires access to each of them. */
  teamIds: z.array(recordIdSchema).max(200),
  workspaceName: textSchema,
  title: z.string().max(500),
  subtitle: textSchema,
  /** A date or season that tells the file from others with the same title. */
  fileNameSuffix: textSchema,
  createdAt: timestampSchema,
  region: regionSchema,
  sections: createListSchema(sectionSchema),
});
export type SharedDocument = z.infer<typeof sharedDocumentSchema>;

/** The part of a document that depends on its subject. */
export type DocumentContent = Pick<
  SharedDocument,
  'teamIds' | 'title' | 'subtitle' | 'fileNameSuffix' | 'sections'
>;
