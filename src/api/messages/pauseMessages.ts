import type { PauseReason } from '../url/pauseReasons';

export const PAUSE_MESSAGES: Record<PauseReason, string> = {
  sign_in_link: 'This looks like a one-time sign-in link. Checking may use it up.',
  password_reset_link: 'This looks like a one-time password reset link. Checking may use it up.',
  email_confirmation_link:
    'This looks like an e-mail confirmation link. Checking may confirm the address and use it up.',
  unsubscribe_link: 'This looks like an unsubscribe link. Checking may unsubscribe you.',
  local_address:
    'This link leads to your own device or network. Checking would send it a request, which could change its settings.',
};
