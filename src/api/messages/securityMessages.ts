import type { CheckProgress } from '../security/fetchReport';
import type { CheckTarget } from '../security/listCheckTargets';
import type { RefusalReason } from '../security/planSubmission';
import type { ScannerErrorCode } from '../security/scannerErrorCodes';
import type { PrivatePartKind } from '../url/findPrivateParts';
import { PAUSE_MESSAGES } from './pauseMessages';

type TitledMessage = { title: string; message: string };

export const SCANNER_ERROR_MESSAGES: Record<ScannerErrorCode, TitledMessage> = {
  invalid_key: {
    title: 'API key rejected',
    message: 'Copy the key from your VirusTotal account again, and save it.',
  },
  account_inactive: {
    title: 'API key rejected',
    message: 'First activate your account with the link in the e-mail from VirusTotal.',
  },
  quota_exceeded: {
    title: 'Daily/minute quota reached, try later',
    message: 'A free key allows 4 requests a minute and 500 a day.',
  },
  forbidden: {
    title: 'VirusTotal refused the request',
    message: 'Your account or network is not allowed to do this. Check your VirusTotal account.',
  },
  url_rejected: {
    title: "VirusTotal can't check this address",
    message: 'It may be too long, or in a form that VirusTotal does not accept.',
  },
  service_unavailable: {
    title: 'VirusTotal is unavailable',
    message: 'The problem is on their side. Try again in a few minutes.',
  },
  invalid_response: {
    title: "Couldn't read VirusTotal's answer",
    message: 'If this network has a sign-in page, sign in and try again.',
  },
  timeout: {
    title: "VirusTotal didn't answer in time",
    message: 'Check your connection and try again.',
  },
  offline: { title: "You're offline", message: 'Connect to the internet and try again.' },
  connection_failed: {
    title: "Couldn't reach VirusTotal",
    message: 'Check your connection and try again.',
  },
};

export const SCAN_RUNNING_MESSAGE: TitledMessage = {
  title: 'Scan still running, try again shortly',
  message: 'VirusTotal has the link, so it will not be sent again.',
};

export const KEYSTORE_ERROR_MESSAGES: Record<'read' | 'save' | 'remove', TitledMessage> = {
  read: {
    title: "Couldn't read your API key",
    message: "The phone's secure storage did not open. Try again, or save the key again.",
  },
  save: {
    title: "Couldn't save your API key",
    message: "The phone's secure storage did not accept it. Try again.",
  },
  remove: {
    title: "Couldn't remove your API key",
    message: "It is still in the phone's secure storage. Try again.",
  },
};

export const MALFORMED_KEY_MESSAGE =
  'A VirusTotal key has only letters and digits. Copy just the key and paste it again.';

export const VISIBILITY_MESSAGE = 'Other VirusTotal users can see every address that is checked.';

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  local_address:
    'This address is on your own device or network, so it is never sent to VirusTotal.',
  not_web_address: 'This link opens an app, so it is never sent to VirusTotal.',
};

export const PRIVATE_PART_MESSAGES: Record<PrivatePartKind, string> = {
  ...PAUSE_MESSAGES,
  email_address: 'This link holds an e-mail address.',
  token: 'This link holds a code that may identify you or open something private.',
};

export const PROGRESS_LABELS: Record<CheckProgress['status'], string> = {
  looking_up: 'Asking VirusTotal…',
  submitting: 'Requesting a scan…',
  scanning: 'Scanning…',
  waiting_for_quota: 'Scanning…',
};

const TARGET_LABELS = {
  destination: 'Final URL',
  last_reached: 'Last URL reached',
  untraced: 'Link, not analyzed yet',
  earlier_destination: 'Earlier destination',
};

export function getTargetLabel(target: CheckTarget): string {
  return target.role === 'hop' ? `Hop ${target.hopIndex + 1}` : TARGET_LABELS[target.role];
}
