export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 15;
/** Omits 0, 1, I, L and O, which are misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const MEMBER_INVITE_VALIDITY_DAYS = 14;
/** The scheme is declared in app.json. */
export const APP_URL_PREFIX = 'rondobook://';
export const SIGN_IN_PATH = 'sign-in';
