import { z } from 'zod';

import { recordIdSchema } from './primitives';

export const MAX_ROTATION_INTERVAL_MINUTES = 45;

const rotationSettingsSchema = z.object({
  isEnabled: z.boolean(),
  intervalMinutes: z.int().min(1).max(MAX_ROTATION_INTERVAL_MINUTES),
  isGoalkeeperFixed: z.boolean(),
});
export type RotationSettings = z.infer<typeof rotationSettingsSchema>;

/** Choices that stay on one device. `rotation` is stored per team, and the others per match. */
export type ScorebookSettings = {
  rotation: RotationSettings;
  unavailablePlayerIds: string[];
  /** Ids of the stats that the user declared not to be duplicates. */
  distinctStatIds: string[];
};

export const SCOREBOOK_SETTING_SCHEMAS: {
  readonly [Name in keyof ScorebookSettings]: z.ZodType<ScorebookSettings[Name]>;
} = {
  rotation: rotationSettingsSchema,
  unavailablePlayerIds: z.array(recordIdSchema),
  distinctStatIds: z.array(recordIdSchema),
};
