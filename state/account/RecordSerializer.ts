import { delay } from 'es-toolkit/promise';

import type { RecordEntry } from '../../repositories/records/recordEntry';

/** Reading and serializing this many characters takes less than a frame. */
const MAX_SLICE_LENGTH = 300_000;
/** JSON.stringify omits undefined values, which is faster than copying the other fields. */
const OMITTED_FIELDS = {
  creationVersion: undefined,
  fieldVersions: undefined,
  seenVersions: undefined,
};

/** Converts records to JSON in slices, between which the event loop handles input and rendering. */
export class RecordSerializer {
  private sliceLength = 0;
  private endedStepCount = 0;

  /** A step is one call of serializeRecords. onProgress receives the ended fraction of stepCount. */
  constructor(
    private readonly stepCount: number,
    private readonly onProgress: (fraction: number) => void,
  ) {}

  /** Returns each record, without its versions, as JSON that starts on a new line. */
  async serializeRecords(entries: readonly RecordEntry[]): Promise<string[]> {
    const lines: string[] = [];
    for (const { record } of entries) {
      const line = `\n${JSON.stringify({ ...record, ...OMITTED_FIELDS })}`;
      lines.push(line);
      this.sliceLength += line.length;
      if (this.sliceLength >= MAX_SLICE_LENGTH) await this.endSlice();
    }
    this.endedStepCount += 1;
    return lines;
  }

  private async endSlice(): Promise<void> {
    this.sliceLength = 0;
    // A sync during the export can add matches, and so steps.
    this.onProgress(Math.min(this.endedStepCount / this.stepCount, 1));
    await delay(0);
  }
}
