export const mail = {
  signIn: {
    subject: 'Your Rondobook sign-in code',
    heading: 'Sign in to Rondobook',
    instructions: 'Type this code into the app, or tap the button on your phone.',
    action: 'Sign in',
    footnote:
      'The code works once, for {{minuteCount}} minutes. If you didn’t ask for it, you can ignore this e-mail.',
  },
  signInPage: {
    instructions:
      'On the phone that has Rondobook, tap the button. Anywhere else, type this code into the app.',
    action: 'Open Rondobook',
    incompleteHeading: 'This link is incomplete',
    incompleteInstructions: 'Type the code from the e-mail into Rondobook instead.',
  },
  invite: {
    subject: '{{sender}} invited you to {{workspace}}',
    heading: 'Join {{workspace}}',
    roles: {
      coach: '{{sender}} invited you to coach with {{workspace}} on Rondobook.',
      scorer: '{{sender}} invited you to score matches for {{workspace}} on Rondobook.',
    },
    instructions: 'Open Rondobook, sign in, choose “Join with a code” and enter:',
    footnote: 'The code is for you alone. It works once, for {{dayCount}} days.',
  },
  errors: { notSent: 'The e-mail could not be sent. Please try again in a few minutes.' },
} as const;
