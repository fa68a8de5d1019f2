import type { Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';

import { canShare } from '../../../domain/sharing/canShare';
import { buildFileName } from '../../../exports/buildFileName';
import { renderMessagePage, renderSharePage } from '../../../exports/html/renderDocument';
import { shareTokenSchema } from '../../../schemas/functions/sharing';
import type { Dependencies } from '../createDependencies';
import { getMemberReference } from '../membership/members';
import { createTextContext } from './createTextContext';
import { decompressDocument, getLinksReference, readPdf, type StoredLink } from './linkStorage';
import { readLiveSchedule } from './readLiveSchedule';
import { SHARE_PAGE_HEADERS } from './sharePageHeaders';
import { findWebFontFile } from './webFonts';

/** Returns null when the link is unknown or expired, or its creator may no longer share its data. */
async function readActiveLink(
  { firestore, clock }: Dependencies,
  token: string,
): Promise<StoredLink | null> {
  if (!shareTokenSchema.safeParse(token).success) return null;
  const link = (await getLinksReference(firestore).doc(token).get()).data();
  if (!link || link.expiresAt <= clock.getTime()) return null;
  const address = { workspaceId: link.workspaceId, userId: link.ownerId };
  const owner = (await getMemberReference(firestore, address).get()).data();
  return owner && canShare(owner, link) ? link : null;
}

async function renderLink(
  dependencies: Dependencies,
  token: string,
  link: StoredLink,
): Promise<string | null> {
  const snapshot = decompressDocument(link.compressedDocument);
  const context = createTextContext(snapshot.region);
  const isLive = snapshot.kind === 'schedule';
  const document = isLive
    ? await readLiveSchedule(dependencies, link.workspaceId, snapshot, context)
    : snapshot;
  return document && renderSharePage(document, { pdfUrl: `${token}.pdf`, isLive }, context);
}

/** Sends the page at /{token} or the PDF at /{token}.pdf. Returns false when there is neither. */
async function sendLink(
  dependencies: Dependencies,
  path: string,
  response: Response,
): Promise<boolean> {
  const token = path.slice(1).replace(/\.pdf$/, '');
  const link = await readActiveLink(dependencies, token);
  if (!link) return false;
  if (path.endsWith('.pdf')) {
    const pdf = await readPdf(dependencies.firestore, link);
    if (!pdf) return false;
    // The uploader chose the name, so its extension is not trusted.
    const fileName = buildFileName([pdf.name.replace(/\.pdf$/, '')], 'pdf');
    response.attachment(fileName).send(Buffer.from(pdf.bytes));
    return true;
  }
  const page = await renderLink(dependencies, token, link);
  if (page) response.type('html').send(page);
  return page !== null;
}

/** Needs no sign-in. Every dead link gets the same reply, so the reply reveals nothing about it. */
export async function resolveShareLink(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const { t } = dependencies;
  response.set(SHARE_PAGE_HEADERS);
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const fontFile = findWebFontFile(request.path);
  if (fontFile) {
    response
      .set('Cache-Control', 'public, max-age=2592000')
      .sendFile(fontFile, { dotfiles: 'allow' });
    return;
  }
  try {
    if (await sendLink(dependencies, request.path, response)) return;
    response.status(404).type('html').send(renderMessagePage('deadLink', t));
  } catch (error) {
    logger.error(error);
    response.status(503).type('html').send(renderMessagePage('unavailable', t));
  }
}
