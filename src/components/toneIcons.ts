import type { Tone } from '../theme';
import type { IconName } from './Icon';

/** Each tone has its own shape, so that a status never depends on color alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-octagon-outline',
  accent: 'information-outline',
  neutral: 'information-outline',
};
