import type { TFunction } from 'i18next';

import type { DateFormatter } from '../../domain/dates/createDateFormatter';
import type { Section, SharedDocument } from '../../schemas/sharedDocument';

export type TextContext = { readonly t: TFunction; readonly dateFormatter: DateFormatter };

/** Returns "League · Mill Lane", without the facts that are empty or absent. */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Returns "Match report: U16 vs Oak Park". */
export function getFullTitle(
  { kind, title }: Pick<SharedDocument, 'kind' | 'title'>,
  t: TFunction,
): string {
  return t('documents.fullTitle', { kind: t(`documents.kinds.${kind}`), title });
}

export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Returns "Meet at 09:45", or '' when meetingTime is null. */
export function describeMeeting(
  meetingTime: number | null,
  { t, dateFormatter }: TextContext,
): string {
  if (meetingTime === null) return '';
  return preventWrapping(t('schedule.meetAt', { time: dateFormatter.formatTime(meetingTime) }));
}

/** Returns no section when `text` is blank. */
export function buildTextSections(title: string, text: string): Section[] {
  return text.trim() === '' ? [] : [{ kind: 'text', title, text }];
}

/** Gives the first of `sections` the heading `title`. */
export function addHeading(title: string, sections: readonly Section[]): Section[] {
  return sections.map((section, index) => (index === 0 ? { ...section, title } : section));
}
