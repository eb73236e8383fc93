import type { Mail } from '../../adapters/mail/mailer';

type Purpose = 'signUp' | 'signIn' | 'reset';

const actions: Record<Purpose, string> = {
  signUp: 'confirm your address',
  signIn: 'sign in',
  reset: 'set your new password',
};

const IGNORE = "If you didn't ask for this, you can ignore this message.";

export const codeMail = (to: string, purpose: Purpose, code: string): Mail => ({
  to,
  subject: `Use code ${code} to ${actions[purpose]}`,
  text: `Enter ${code} in Team Goals to ${actions[purpose]}. It works once, for 10 minutes. Don't pass it on.\n\n${IGNORE}`,
});

export const noAccountMail = (to: string): Mail => ({
  to,
  subject: 'This address has no Team Goals account',
  text: `Someone asked for a code for this address, but it has no account. To create one, choose "Sign up".\n\n${IGNORE}`,
});
