import { Markup } from './html';

/** assets/source/mark.svg on the app icon's background. */
export const BRAND_MARK = new Markup(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" aria-hidden="true">' +
    '<rect width="1024" height="1024" rx="230" fill="#12291E"/>' +
    '<circle cx="512" cy="512" r="290" fill="none" stroke="#2E7D4B" stroke-width="34"/>' +
    '<path d="M512 222 763 657H261Z" fill="none" stroke="#F6F6F1" stroke-width="30" stroke-linejoin="round"/>' +
    '<g stroke="#12291E" stroke-width="26" fill="#F6F6F1">' +
    '<circle cx="512" cy="222" r="104" fill="#F26B35"/>' +
    '<circle cx="763" cy="657" r="104"/><circle cx="261" cy="657" r="104"/></g>' +
    '<rect x="462" y="462" width="100" height="100" rx="28" fill="#2E7D4B"/></svg>',
);
