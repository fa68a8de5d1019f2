import { millisecondsInDay } from 'date-fns/constants';
import { remove } from 'es-toolkit/array';

import type { ShareLink } from '../../schemas/functions/sharing';
import { SAMPLE_MEMBERS } from '../seed/sampleAccounts';
import type { StandInServices } from './createStandInServices';

export function createSampleLink(fields: Partial<ShareLink>, lifetimeDays = 30): ShareLink {
  const token = crypto.randomUUID().replaceAll('-', '');
  const { createdAt = Date.UTC(2027, 0, 8) } = fields;
  return {
    token,
    url: `https://rondobook.test/${token}`,
    kind: 'session',
    title: '',
    ownerId: SAMPLE_MEMBERS.admin.userId,
    createdAt,
    expiresAt: createdAt + lifetimeDays * millisecondsInDay,
    ...fields,
  };
}

/** Answers the sharing functions from `links`, which it returns and keeps up to date. */
export function scriptShareLinks(
  { serverFunctions: { handlers }, clock }: StandInServices,
  links: ShareLink[] = [],
): ShareLink[] {
  handlers.createShareLink = ({ document: { kind, title }, lifetimeDays }) => {
    const link = createSampleLink({ kind, title, createdAt: clock.getTime() }, lifetimeDays);
    links.unshift(link);
    return link;
  };
  handlers.listShareLinks = () => ({ links: [...links] });
  handlers.revokeShareLink = ({ token }) => {
    remove(links, (link) => link.token === token);
    return {};
  };
  return links;
}
