/** Why a URL is not requested without the user's approval. */
export const PAUSE_REASONS = [
  'sign_in_link',
  'password_reset_link',
  'email_confirmation_link',
  'unsubscribe_link',
  'local_address',
] as const;

export type PauseReason = (typeof PAUSE_REASONS)[number];
