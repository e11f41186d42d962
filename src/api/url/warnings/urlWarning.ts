const SEVERITY_ORDER = ['danger', 'caution', 'info'] as const;

type BrandEvidence = {
  /** The genuine domain that the URL imitates. */
  brandDomain: string;
  /** The registrable domain that the URL leads to, in punycode. */
  domain: string;
};

export type UrlWarning =
  | ({ code: 'confusable_letters'; severity: 'danger'; punycodeHostname: string } & BrandEvidence)
  | ({ code: 'swapped_characters'; severity: 'danger'; spelling: string } & BrandEvidence)
  | ({ code: 'brand_as_subdomain'; severity: 'danger' } & BrandEvidence)
  | { code: 'host_in_userinfo'; severity: 'danger'; decoyHostname: string; domain: string }
  | ({ code: 'brand_typo'; severity: 'caution' } & BrandEvidence)
  | ({ code: 'brand_with_keyword'; severity: 'caution'; keyword: string } & BrandEvidence)
  | ({ code: 'brand_on_throwaway_suffix'; severity: 'caution'; suffix: string } & BrandEvidence)
  | { code: 'ip_address_host'; severity: 'caution'; ipAddress: string }
  | { code: 'program_download'; severity: 'caution'; fileName: string | null }
  | { code: 'https_downgrade'; severity: 'caution'; hostname: string }
  | { code: 'plain_http'; severity: 'info'; hostname: string }
  | { code: 'unusual_port'; severity: 'info'; port: string }
  | { code: 'ended_on_home_page'; severity: 'info'; hostname: string };

export function sortBySeverity(warnings: UrlWarning[]): UrlWarning[] {
  return [...warnings].sort(
    (left, right) => SEVERITY_ORDER.indexOf(left.severity) - SEVERITY_ORDER.indexOf(right.severity),
  );
}
