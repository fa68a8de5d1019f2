export const auth = {
  errors: {
    wrongCredentials: 'That e-mail and password don’t match. Check them, or get a sign-in link.',
    emailInUse: 'There is already an account with this e-mail. Sign in instead.',
    weakPassword: 'Choose a longer password that is harder to guess.',
    disabled: 'This account has been turned off.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
    rateLimited_one: 'Too many attempts. Try again in a minute.',
    rateLimited_other: 'Too many attempts. Try again in {{count}} minutes.',
    signInRequired: 'Sign in again to do this.',
    codeFormat: 'Enter the 8 digits from the e-mail.',
  },
} as const;
