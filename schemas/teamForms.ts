import { z } from 'zod';

import {
  contactFieldsSchema,
  playerDetailsFieldsSchema,
  playerFieldsSchema,
  reportFieldsSchema,
  teamFieldsSchema,
} from './teams';

export const teamFormSchema = teamFieldsSchema.omit({ teamId: true });
export type TeamValues = z.infer<typeof teamFormSchema>;

const playerValuesSchema = playerFieldsSchema
  .omit({ teamId: true, archivedAt: true })
  .extend({ birthDate: playerDetailsFieldsSchema.shape.birthDate });
export type PlayerValues = z.infer<typeof playerValuesSchema>;

/** `today` is YYYY-MM-DD text. */
export function createPlayerFormSchema(today: string): typeof playerValuesSchema {
  return playerValuesSchema
    .refine(({ firstName, lastName }) => firstName !== '' || lastName !== '', {
      path: ['firstName'],
      params: { messageKey: 'teams.playerForm.nameRequired' },
    })
    .refine(({ birthDate }) => birthDate === null || birthDate <= today, {
      path: ['birthDate'],
      params: { messageKey: 'teams.playerForm.futureBirthDate' },
    });
}

/** At least five digits, with the punctuation that people write between them. */
const PHONE_PATTERN = /^\(?\+?(?:[\s().\-–/]*\d){5,}\)?$/;

export const phoneSchema = contactFieldsSchema.shape.phone
  .unwrap()
  .refine((phone) => PHONE_PATTERN.test(phone), {
    params: { messageKey: 'teams.contactForm.invalidPhone' },
  });

export const contactFormSchema = contactFieldsSchema
  .pick({ name: true, relation: true, email: true })
  .extend({ phone: phoneSchema.nullable() });
export type ContactValues = z.infer<typeof contactFormSchema>;

export const reportFormSchema = reportFieldsSchema.pick({
  type: true,
  date: true,
  evaluation: true,
  text: true,
});
export type ReportValues = z.infer<typeof reportFormSchema>;
