import { createHash } from 'node:crypto';

import { PAGE_STYLESHEET } from '../../../exports/html/stylesheets';

const STYLESHEET_HASH = createHash('sha256').update(PAGE_STYLESHEET).digest('base64');

export const SHARE_PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'self' 'sha256-${STYLESHEET_HASH}'`,
    "font-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  // A cached copy would outlive a revocation.
  'Cache-Control': 'no-store',
};
