import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { randomBytes } from 'node:crypto';

import { AppError } from '../../../domain/errors/AppError';
import { canShare } from '../../../domain/sharing/canShare';
import { renderSharePage } from '../../../exports/html/renderDocument';
import type { ShareLink } from '../../../schemas/functions/sharing';
import type { SharedDocument } from '../../../schemas/sharedDocument';
import type { Dependencies } from '../createDependencies';
import { requireMember } from '../membership/members';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import type { Handler } from '../shared/defineCallable';
import { createTextContext } from './createTextContext';
import {
  compressDocument,
  deleteLink,
  getLinksReference,
  readPdf,
  type StoredLink,
} from './linkStorage';
import { readLiveSchedule } from './readLiveSchedule';

const TOKEN_BYTE_COUNT = 16;
const MAX_HOURLY_LINK_COUNT = 60;
const MAX_PAGE_LENGTH = 10_000_000;

function describeLink(
  { getFunctionUrl }: Dependencies,
  token: string,
  { kind, title, ownerId, createdAt, expiresAt }: StoredLink,
): ShareLink {
  const url = `${getFunctionUrl('resolveShareLink')}/${token}`;
  return { token, url, kind, title, ownerId, createdAt, expiresAt };
}

/** The schema checks neither a board nor a region, so a trial proves that the link will open. */
function assertRenderable(document: SharedDocument): void {
  let page: string;
  try {
    page = renderSharePage(
      document,
      { pdfUrl: '', isLive: false },
      createTextContext(document.region),
    );
  } catch (error) {
    throw new AppError(`document does not render: ${String(error)}`, 'common.errors.invalidValue');
  }
  if (page.length > MAX_PAGE_LENGTH) {
    throw new AppError(
      `page.length ${page.length} exceeds ${MAX_PAGE_LENGTH}`,
      'sharing.errors.tooLarge',
    );
  }
}

/** A schedule's page is built from the server's records, so without its team the link would be dead. */
async function assertScheduleSynced(
  dependencies: Dependencies,
  workspaceId: string,
  document: SharedDocument,
): Promise<void> {
  const context = createTextContext(document.region);
  if (await readLiveSchedule(dependencies, workspaceId, document, context)) return;
  throw new AppError(
    `None of teamIds [${document.teamIds.join(', ')}] is stored`,
    'sharing.errors.notSynced',
  );
}

export const createShareLink: Handler<'createShareLink'> = async (
  dependencies,
  { workspaceId, document, mediaId, lifetimeDays },
  { userId },
) => {
  const { firestore, clock } = dependencies;
  const { kind, title, teamIds } = document;
  if (!canShare(await requireMember(firestore, { workspaceId, userId }), document)) {
    throw new AppError(
      `userId ${userId} may not share kind ${kind} of teamIds [${teamIds.join(', ')}]`,
      'sharing.errors.notAllowed',
    );
  }
  await consumeRateLimit(dependencies, {
    key: `createShareLink/${userId}`,
    maxCount: MAX_HOURLY_LINK_COUNT,
    windowMs: millisecondsInHour,
  });
  if (!(await readPdf(firestore, { ownerId: userId, mediaId }))) {
    throw new AppError(
      `mediaId ${mediaId} is no PDF of userId ${userId}`,
      'sharing.errors.uploadMissing',
    );
  }
  const createdAt = clock.getTime();
  const compressedDocument = compressDocument({ ...document, createdAt });
  assertRenderable(document);
  if (kind === 'schedule') await assertScheduleSynced(dependencies, workspaceId, document);

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const link: StoredLink = {
    workspaceId,
    ownerId: userId,
    mediaId,
    kind,
    title,
    teamIds,
    createdAt,
    expiresAt: createdAt + lifetimeDays * millisecondsInDay,
    compressedDocument,
  };
  await getLinksReference(firestore).doc(token).create(link);
  return describeLink(dependencies, token, link);
};

/** Lists the caller's unexpired links, newest first. An admin gets those of every member. */
export const listShareLinks: Handler<'listShareLinks'> = async (
  dependencies,
  { workspaceId },
  { userId },
) => {
  const { firestore, clock } = dependencies;
  const { role } = await requireMember(firestore, { workspaceId, userId });
  const workspaceLinks = getLinksReference(firestore).where('workspaceId', '==', workspaceId);
  const { docs } = await (
    role === 'admin' ? workspaceLinks : workspaceLinks.where('ownerId', '==', userId)
  )
    .select('kind', 'title', 'ownerId', 'createdAt', 'expiresAt')
    .get();
  const links = docs
    .map((snapshot) => describeLink(dependencies, snapshot.id, snapshot.data() as StoredLink))
    .filter((link) => link.expiresAt > clock.getTime())
    .sort((left, right) => right.createdAt - left.createdAt);
  return { links };
};

/** Allowed to the link's creator and to the workspace's admins. A repeat changes nothing. */
export const revokeShareLink: Handler<'revokeShareLink'> = async (
  { firestore },
  { token },
  { userId },
) => {
  const link = (await getLinksReference(firestore).doc(token).get()).data();
  if (!link) return {};
  if (link.ownerId !== userId) {
    await requireMember(firestore, { workspaceId: link.workspaceId, userId }, ['admin']);
  }
  await deleteLink(firestore, token, link);
  return {};
};
