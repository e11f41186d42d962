import { GOOGLE_HOSTS } from './countryHosts';
import {
  createParamDecoder,
  createPathDecoder,
  createSchemelessParamDecoder,
  decodeAmpTarget,
  decodeBingTarget,
  decodeProofpointV2Target,
  decodeProofpointV3Target,
  type TargetDecoder,
} from './wrapperDecoders';

type WrapperRule = {
  /** Shown to users. */
  name: string;
  /** Host patterns, as `createHostIndex` defines them. */
  hosts: string;
  /** Omitted if the wrapper answers on every path. */
  path?: RegExp;
  decodeTarget: TargetDecoder;
};

const PROOFPOINT_HOSTS = 'urldefense.com urldefense.us urldefense.proofpoint.com';

/** The first rule that matches a URL's host and path applies. */
export const WRAPPER_RULES: WrapperRule[] = [
  // Mail filters
  {
    name: 'Outlook Safe Links',
    hosts: '*.safelinks.protection.outlook.com *.safelinks.protection.office365.us',
    decodeTarget: createParamDecoder('url'),
  },
  {
    name: 'Teams Safe Links',
    hosts: 'statics.teams.cdn.office.net',
    path: /^\/evergreen-assets\/safelinks\//,
    decodeTarget: createParamDecoder('url'),
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v1\/url$/,
    decodeTarget: createParamDecoder('u'),
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v2\/url$/,
    decodeTarget: decodeProofpointV2Target,
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v3\//,
    decodeTarget: decodeProofpointV3Target,
  },
  {
    name: 'Barracuda',
    hosts: 'linkprotect.cudasvc.com',
    path: /^\/url$/,
    decodeTarget: createParamDecoder('a'),
  },
  {
    name: 'Cisco Secure Email',
    hosts: 'secure-web.cisco.com',
    decodeTarget: createPathDecoder(/^\/[^/]+\/([^/]+)$/),
  },
  {
    name: 'Trend Micro',
    hosts: '*.trendmicro.com',
    path: /^\/wis\/clicktime\/v1\/query$/,
    decodeTarget: createParamDecoder('url'),
  },

  // Search engines
  {
    name: 'Google',
    hosts: `${GOOGLE_HOSTS} encrypted.google.com images.google.com maps.google.com`,
    path: /^\/url$/,
    // When both keys are present, "q" holds the search terms, which can themselves be a URL.
    decodeTarget: createParamDecoder('url', 'q'),
  },
  { name: 'Google AMP', hosts: GOOGLE_HOSTS, path: /^\/amp\//, decodeTarget: decodeAmpTarget },
  {
    name: 'Google AMP',
    hosts: '*.ampproject.org',
    path: /^\/[civ]\//,
    decodeTarget: decodeAmpTarget,
  },
  {
    name: 'Google Ads',
    hosts:
      'www.googleadservices.com www.google.com adclick.g.doubleclick.net googleads.g.doubleclick.net',
    path: /^\/(?:aclk|pagead\/aclk|pcs\/click)$/,
    decodeTarget: createParamDecoder('adurl'),
  },
  {
    name: 'Google Ads',
    hosts: 'clickserve.dartsearch.net ad.doubleclick.net',
    path: /^\/(?:searchads\/)?link\/click$/,
    decodeTarget: createParamDecoder('ds_dest_url'),
  },
  {
    name: 'Bing',
    hosts: 'bing.com www.bing.com',
    path: /^\/ck\/a$/,
    decodeTarget: decodeBingTarget,
  },
  {
    name: 'DuckDuckGo',
    hosts: 'duckduckgo.com',
    path: /^\/l\/?$/,
    decodeTarget: createParamDecoder('uddg'),
  },
  { name: 'Yahoo', hosts: 'r.search.yahoo.com', decodeTarget: createPathDecoder(/\/RU=([^/]+)/) },

  // Social networks and chat
  {
    name: 'Facebook',
    hosts: 'facebook.com l.facebook.com lm.facebook.com m.facebook.com www.facebook.com',
    path: /^\/(?:l\.php|flx\/warn\/?)$/,
    decodeTarget: createParamDecoder('u'),
  },
  { name: 'Messenger', hosts: 'l.messenger.com', decodeTarget: createParamDecoder('u') },
  { name: 'Instagram', hosts: 'l.instagram.com', decodeTarget: createParamDecoder('u') },
  { name: 'Threads', hosts: 'l.threads.com l.threads.net', decodeTarget: createParamDecoder('u') },
  { name: 'WhatsApp', hosts: 'l.wl.co', decodeTarget: createParamDecoder('u') },
  {
    name: 'YouTube',
    hosts: 'youtube.com m.youtube.com www.youtube.com',
    path: /^\/redirect\/?$/,
    decodeTarget: createSchemelessParamDecoder('q'),
  },
  {
    name: 'LinkedIn',
    hosts: 'linkedin.com www.linkedin.com',
    path: /^\/(?:redir\/redirect|safety\/go)\/?$/,
    decodeTarget: createParamDecoder('url'),
  },
  { name: 'Reddit', hosts: 'out.reddit.com', decodeTarget: createParamDecoder('url') },
  {
    name: 'Slack',
    hosts: 'slack-redir.net',
    path: /^\/link$/,
    decodeTarget: createParamDecoder('url'),
  },
  {
    name: 'Steam',
    hosts: 'steamcommunity.com',
    path: /^\/linkfilter\/?$/,
    decodeTarget: createParamDecoder('u', 'url'),
  },
  {
    name: 'TikTok',
    hosts: 'www.tiktok.com',
    path: /^\/link\/(?:v2)?$/,
    decodeTarget: createSchemelessParamDecoder('target'),
  },
  {
    name: 'Tumblr',
    hosts: 't.umblr.com',
    path: /^\/redirect$/,
    decodeTarget: createParamDecoder('z'),
  },
  {
    name: 'VK',
    hosts: 'vk.com away.vk.com m.vk.com',
    path: /^\/away(?:\.php)?$/,
    decodeTarget: createParamDecoder('to'),
  },
  {
    name: 'Medium',
    hosts: 'medium.com',
    path: /^\/r\/?$/,
    decodeTarget: createParamDecoder('url'),
  },
  { name: 'SoundCloud', hosts: 'gate.sc exit.sc', decodeTarget: createParamDecoder('url') },

  // Affiliate networks
  {
    name: 'Rakuten Advertising',
    hosts: 'click.linksynergy.com',
    decodeTarget: createParamDecoder('murl', 'RD_PARM1'),
  },
  {
    name: 'Skimlinks',
    hosts: 'go.redirectingat.com go.skimresources.com',
    decodeTarget: createParamDecoder('url'),
  },
  { name: 'Sovrn', hosts: 'redirect.viglink.com', decodeTarget: createParamDecoder('u', 'out') },
  {
    name: 'Awin',
    hosts: 'awin1.com www.awin1.com',
    path: /^\/(?:awclick|cread)\.php$/,
    decodeTarget: createParamDecoder('ued', 'p'),
  },
  {
    name: 'CJ Affiliate',
    hosts: '*.anrdoezrs.net *.dpbolvw.net *.jdoqocy.com *.kqzyfj.com *.tkqlhce.com',
    decodeTarget: createParamDecoder('url'),
  },
  {
    name: 'Impact',
    hosts: '*.7eer.net *.evyy.net *.pxf.io *.sjv.io goto.target.com goto.walmart.com',
    decodeTarget: createParamDecoder('u'),
  },
  {
    name: 'ShareASale',
    hosts: 'shareasale.com www.shareasale.com',
    path: /^\/r\.cfm$/,
    decodeTarget: createSchemelessParamDecoder('urllink'),
  },
  {
    name: 'Partnerize',
    hosts: '*.prf.hn',
    decodeTarget: createPathDecoder(/\/destination:([^/]+)$/),
  },
  {
    name: 'Tradedoubler',
    hosts: 'clk.tradedoubler.com clkuk.tradedoubler.com',
    decodeTarget: createParamDecoder('url'),
  },
  { name: 'Admitad', hosts: 'ad.admitad.com', decodeTarget: createParamDecoder('ulp') },
  { name: 'Webgains', hosts: 'track.webgains.com', decodeTarget: createParamDecoder('wgtarget') },
  {
    name: 'AvantLink',
    hosts: 'www.avantlink.com',
    path: /^\/click\.php$/,
    decodeTarget: createParamDecoder('url'),
  },
  {
    name: 'eBay Partner Network',
    hosts: 'rover.ebay.com',
    decodeTarget: createParamDecoder('mpre'),
  },
];
