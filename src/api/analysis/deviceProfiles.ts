/** The kinds of client that a trace can identify itself as. */
export const DEVICE_PROFILES = ['iphone', 'android', 'desktop', 'preview_bot'] as const;

export type DeviceProfile = (typeof DEVICE_PROFILES)[number];

export const USER_AGENTS: Record<DeviceProfile, string> = {
  iphone:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_7 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.2 Mobile/15E148 Safari/604.1',
  android:
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Mobile Safari/537.36',
  desktop:
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Safari/537.36',
  preview_bot: 'facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)',
};
