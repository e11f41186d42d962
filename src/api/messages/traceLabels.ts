import type { RedirectKind } from '../analysis/analysisResult';
import type { DeviceProfile } from '../analysis/deviceProfiles';

export const DEVICE_PROFILE_LABELS: Record<DeviceProfile, string> = {
  iphone: 'iPhone',
  android: 'Android',
  desktop: 'Desktop',
  preview_bot: 'Link-preview bot',
};

/** An HTTP redirect has no label, because its status code says how it redirects. */
export const REDIRECT_KIND_LABELS: Record<RedirectKind, string | null> = {
  http: null,
  refresh_header: 'Redirects with a Refresh header',
  meta_refresh: 'Redirects with a meta refresh tag',
  script: 'Redirect read from a script, which was not run',
  wrapper: 'Next link decoded from this address',
};
