import type { ContactValues } from '../../schemas/teamForms';
import { normalizeText } from '../text/normalizeText';

export function canInviteContact({ email, phone }: ContactValues): boolean {
  return email !== null || phone !== null;
}

/** Returns the digits and leading plus sign. "(0)" after a country code is not dialled. */
export function toDialableNumber(phone: string): string {
  const significantText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return significantText.replace(/[^\d+]/g, '');
}

function listAddresses({ email, phone }: ContactValues): string[] {
  return [email?.toLowerCase(), phone && toDialableNumber(phone)].filter(
    (address) => typeof address === 'string',
  );
}

/** True when `contacts` hold all addresses of `contact` or, if it has none, its name. */
export function includesContact(
  contacts: readonly ContactValues[],
  contact: ContactValues,
): boolean {
  const addresses = listAddresses(contact);
  if (addresses.length === 0)
    return contacts.some(({ name }) => normalizeText(name) === normalizeText(contact.name));
  const knownAddresses = contacts.flatMap(listAddresses);
  return addresses.every((address) => knownAddresses.includes(address));
}
