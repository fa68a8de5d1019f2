import { onRequest } from 'firebase-functions/https';

import type { Dependencies } from '../createDependencies';
import { defineCallable, type CloudFunctions } from '../shared/defineCallable';
import { createShareLink, listShareLinks, revokeShareLink } from './linkHandlers';
import { resolveShareLink } from './resolveShareLink';

/** A request can hold a whole PDF and a whole page in memory. */
const MEMORY = '512MiB';

export function createSharingFunctions(dependencies: Dependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'createShareLink', createShareLink, { memory: MEMORY }),
    ...defineCallable(dependencies, 'listShareLinks', listShareLinks),
    ...defineCallable(dependencies, 'revokeShareLink', revokeShareLink),
    resolveShareLink: onRequest({ memory: MEMORY, invoker: 'public' }, (request, response) =>
      resolveShareLink(dependencies, request, response),
    ),
  };
}
