import { createDateFormatter } from '../../../domain/dates/createDateFormatter';
import type { TextContext } from '../../../exports/documents/documentText';
import { createI18n } from '../../../locales/createI18n';
import type { Region } from '../../../schemas/region';

/** A page uses the language, dates and time zone of the phone that shared it. */
export function createTextContext(region: Region): TextContext {
  return { t: createI18n(region.locale).t, dateFormatter: createDateFormatter(region) };
}
