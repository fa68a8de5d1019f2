import type { ParseKeys } from 'i18next';

/** A failure that the user can act on. `message` is for developers; `messageKey` is shown. */
export class AppError extends Error {
  constructor(
    message: string,
    readonly messageKey: ParseKeys,
    readonly messageValues: Readonly<Record<string, string | number>> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}
