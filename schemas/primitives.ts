import { z } from 'zod';

import { MAX_NOTES_LENGTH } from '../constants/limits';

export const recordIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/);
export const userIdSchema = z.string().min(1).max(128);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();
/** A date without a time, as YYYY-MM-DD. It never passes through a time zone. */
export const calendarDateSchema = z.iso.date();
export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const emailSchema = z.string().trim().max(254).pipe(z.email());

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength);
}
