import { noop } from 'es-toolkit/function';

import { AppError } from '../../domain/errors/AppError';
import { getFullTitle } from '../../exports/documents/documentText';
import type { LinkLifetimeDays, ShareLink } from '../../schemas/functions/sharing';
import type { ShareSubject } from '../../schemas/shareSubject';
import type { AppStore } from '../AppState';
import { syncNow } from '../sync/syncActions';
import { loadDocument } from './loadDocument';
import { printDocument } from './shareFiles';

/** After these failures the server may have created the link, which then needs its PDF. */
const UNCERTAIN_MESSAGE_KEYS: readonly string[] = [
  'common.errors.offline',
  'common.errors.timeout',
];

function getWorkspaceId(store: AppStore): string {
  const { openWorkspace } = store.getState();
  if (!openWorkspace) throw new Error('openWorkspace is null');
  return openWorkspace.workspaceId;
}

/** Uploads the PDF before it asks for the link, so a failed upload leaves no link. */
export async function createShareLink(
  store: AppStore,
  subject: ShareSubject,
  lifetimeDays: LinkLifetimeDays,
): Promise<ShareLink> {
  const { mediaStore, serverFunctions } = store.services;
  if (!store.getState().isOnline) throw new AppError('isOnline is false', 'sharing.link.offline');
  const workspaceId = getWorkspaceId(store);
  const document = await loadDocument(store, subject);
  // The server must know a new team to allow the link, and reads a schedule from its own records.
  if (document.teamIds.length > 0) await syncNow(store);
  const mediaId = await mediaStore.put(await printDocument(store, document));
  try {
    return await serverFunctions.call('createShareLink', {
      workspaceId,
      document,
      mediaId,
      lifetimeDays,
    });
  } catch (error) {
    const isUncertain =
      error instanceof AppError && UNCERTAIN_MESSAGE_KEYS.includes(error.messageKey);
    // The daily purge deletes a file that stays without a link.
    if (!isUncertain) await mediaStore.remove(mediaId).catch(noop);
    throw error;
  }
}

export function sendShareLink({ services, i18n }: AppStore, link: ShareLink): Promise<void> {
  return services.shareSheet.shareText(`${getFullTitle(link, i18n.t)}\n${link.url}`);
}

export async function listShareLinks(store: AppStore): Promise<ShareLink[]> {
  const workspaceId = getWorkspaceId(store);
  return (await store.services.serverFunctions.call('listShareLinks', { workspaceId })).links;
}

export async function revokeShareLink(store: AppStore, token: string): Promise<void> {
  await store.services.serverFunctions.call('revokeShareLink', { token });
}
