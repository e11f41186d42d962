import type { UrlWarning } from '../url/findUrlWarnings';

const MAX_FILE_NAME_LENGTH = 60;

/** Keeps the end of a long name, because padding is used to push the extension out of view. */
function truncateFileName(fileName: string): string {
  const characters = [...fileName.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_FILE_NAME_LENGTH ? '…' : '';
  return ellipsis + characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

/** Returns the reason for `warning` in the user's words, with its evidence. */
export function describeWarning(warning: UrlWarning): string {
  switch (warning.code) {
    case 'confusable_letters':
      return `This is not ${warning.brandDomain}. It uses lookalike letters, and its real address is ${warning.punycodeHostname}.`;
    case 'swapped_characters':
      return `This is not ${warning.brandDomain}. The name is spelled “${warning.spelling}”, and the link goes to ${warning.domain}.`;
    case 'brand_as_subdomain':
      return `This is not ${warning.brandDomain}. The real site is ${warning.domain}.`;
    case 'host_in_userinfo':
      return `This is not ${warning.decoyHostname}. The real site comes after the @ sign: ${warning.domain}.`;
    case 'brand_typo':
      return `This is ${warning.domain}, which is one typo away from ${warning.brandDomain}.`;
    case 'brand_with_keyword':
      return `This address looks like ${warning.brandDomain} with “${warning.keyword}” added, but it goes to ${warning.domain}.`;
    case 'brand_on_throwaway_suffix':
      return `This is ${warning.domain}, not ${warning.brandDomain}. Anyone can get a name ending in .${warning.suffix} for little or nothing.`;
    case 'ip_address_host':
      return `This link uses a numeric address, ${warning.ipAddress}, instead of a site name.`;
    case 'program_download':
      return warning.fileName === null
        ? 'This link downloads a program or app. Install it only if you trust the site.'
        : `This link downloads a program or app, “${truncateFileName(warning.fileName)}”. Install it only if you trust the site.`;
    case 'https_downgrade':
      return `This link drops its encryption on the way to ${warning.hostname}. Others on the network could read what you enter there.`;
    case 'plain_http':
      return `The link to ${warning.hostname} is not encrypted: it uses http, not https.`;
    case 'unusual_port':
      return `This link uses port ${warning.port}, which ordinary websites rarely do.`;
    case 'ended_on_home_page':
      return `This link was for a specific page but ended on the home page of ${warning.hostname}. The page may be gone.`;
  }
}
