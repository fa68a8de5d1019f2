import { sumBy } from 'es-toolkit/math';

import type { SessionBlock } from '../../schemas/sessions';

/** startMinute and endMinute count from the start of the session. */
export type TimedBlock = SessionBlock & {
  readonly startMinute: number;
  readonly endMinute: number;
};

export function computeTotalMinutes(blocks: readonly SessionBlock[]): number {
  return sumBy(blocks, (block) => block.minutes);
}

export function computeBlockTimes(blocks: readonly SessionBlock[]): TimedBlock[] {
  return blocks.map((block, index) => {
    const startMinute = computeTotalMinutes(blocks.slice(0, index));
    return { ...block, startMinute, endMinute: startMinute + block.minutes };
  });
}
