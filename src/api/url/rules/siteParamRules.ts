import { AMAZON_HOSTS, EBAY_HOSTS, GOOGLE_HOSTS } from './countryHosts';
import type { ParamRules } from './globalParamRules';

type SiteParamRules = ParamRules & {
  /** Host patterns, as `createHostIndex` defines them. */
  hosts: string;
  /** A key of `trackers` that the site also writes as a "/key=value" path segment. */
  pathTrackerKey?: string;
};

/** Rules for keys that mean something else on other sites. They override the global rules. */
export const SITE_PARAM_RULES: SiteParamRules[] = [
  // Video and music
  {
    hosts: '*.youtube.com youtu.be *.youtube-nocookie.com',
    trackers: {
      'YouTube share ID': 'si',
      'YouTube click source': 'feature kw pp ab_channel source_ve_path embeds_referring_*',
    },
    functional: {
      'Video ID': 'v',
      'Start time': 't start time_continue',
      'End time': 'end',
      Playlist: 'list',
      'Position in the playlist': 'index',
      'Search terms': 'search_query',
      'Comment ID': 'lc',
    },
  },
  {
    hosts: '*.spotify.com spotify.link',
    trackers: { 'Spotify share ID': 'si dlsi', 'Spotify share tracking': 'dl_branch sp_cid pi' },
    functional: { 'Start time': 't', 'Playlist or album': 'context' },
  },
  {
    hosts: '*.soundcloud.com',
    trackers: { 'SoundCloud share ID': 'si', 'SoundCloud click source': 'ref' },
  },
  {
    hosts: '*.twitch.tv',
    trackers: { 'Twitch click source': 'tt_content tt_medium' },
    functional: { 'Start time': 't' },
  },
  { hosts: '*.netflix.com', trackers: { 'Netflix click tracking': 'trackId trkid tctx' } },
  { hosts: '*.imdb.com', trackers: { 'IMDb click source': 'ref_ pf_rd_*' } },
  {
    hosts: '*.bilibili.com b23.tv',
    trackers: {
      'Bilibili click source': 'spm_id_from from_source from_spmid',
      'Bilibili share tracking': 'vd_source share_* bbid buvid unique_k',
    },
    functional: { 'Start time': 't' },
  },

  // Social networks
  {
    hosts: '*.instagram.com',
    trackers: { 'Instagram share ID': 'igsh', 'Instagram share tracking': 'ig_rid ig_mid' },
    functional: { 'Photo number': 'img_index' },
  },
  { hosts: '*.threads.com *.threads.net', trackers: { 'Threads share ID': 'xmt slof' } },
  {
    // Not the advertising and developer subdomains, where "user_id" and "timestamp" select data.
    hosts: 'tiktok.com www.tiktok.com m.tiktok.com vm.tiktok.com vt.tiktok.com shop.tiktok.com',
    trackers: {
      'TikTok share ID': '_t _r _d u_code',
      'TikTok account that shared it': 'user_id sec_user_id',
      'TikTok share tracking': `is_from_webapp is_copy_url sender_device sender_web_id web_id
        share_app_id share_app_name share_author_id share_iid share_link_id social_share_type
        tt_from preview_pb refer ug_btm ugbiz_name share_item_id sharer_language source timestamp
        checksum`,
    },
  },
  {
    hosts: 'x.com www.x.com mobile.x.com twitter.com www.twitter.com mobile.twitter.com',
    trackers: {
      'X share ID': 't',
      'X share source': 's',
      'X click source': 'src ref_src ref_url refsrc cxt cn',
    },
    functional: { 'Search terms': 'q' },
  },
  {
    // Not m.me or messenger.com, where "ref" is a payload for the page's chat bot.
    hosts: '*.facebook.com fb.com fb.watch',
    trackers: {
      'Facebook click source': 'ref refid refsrc fref pnref hc_location hc_ref notif_id notif_t',
      'Facebook click tracking': '__tn__ __cft__* __xts__* _ft_ eid comment_tracking eav paipv',
      'Facebook share tracking': 'rdid sfnsn extid share_url',
    },
    functional: {
      'Post ID': 'story_fbid',
      'Photo ID': 'fbid',
      'Video ID': 'v',
      'Comment ID': 'comment_id',
    },
  },
  {
    hosts: '*.linkedin.com',
    trackers: {
      'LinkedIn click source': 'trk trkInfo trkEmail originalSubdomain original_referer',
      'LinkedIn click tracking': 'trackingId refId lipi licu eBP',
      'LinkedIn member ID': 'rcm midToken midSig eid',
    },
    functional: { 'Job ID': 'currentJobId', 'Search terms': 'keywords' },
  },
  {
    hosts: '*.reddit.com redd.it',
    trackers: {
      'Reddit share ID': 'share_id',
      'Reddit click source': 'ref ref_source ref_campaign',
      'Reddit click tracking': 'correlation_id rdt $deep_link $3p $original_url',
    },
    functional: { 'Parent comments shown': 'context', 'Search terms': 'q', 'Time range': 't' },
  },
  { hosts: '*.snapchat.com', trackers: { 'Snapchat share ID': 'share_id' } },
  { hosts: '*.pinterest.com', trackers: { 'Pinterest share tracking': 'sender sfo' } },
  { hosts: '*.quora.com', trackers: { 'Quora share tracking': 'srid ch' } },

  // Shops
  {
    hosts: AMAZON_HOSTS,
    pathTrackerKey: 'ref',
    trackers: {
      'Amazon click source': 'ref ref_ pd_rd_* pf_rd_* content-id social_share starsLeft',
      'Amazon search tracking': 'qid sr crid sprefix dib dib_tag dchild __mk_*',
      'Amazon affiliate tag': 'tag ascsubtag linkCode linkId camp creative creativeASIN',
      'Amazon ad tracking': `aaxitk sp_csd spLa hvadid hvbmt hvdev hvdvcmdl hvlocint hvlocphy hvnetw
        hvpone hvpos hvptwo hvqmt hvrand hvtargid hydadcr`,
    },
    functional: {
      'Search terms': 'k keywords field-keywords',
      'Search filters': 'rh',
      Category: 'node',
      'Product option': 'th psc',
      Seller: 'smid',
    },
  },
  {
    hosts: EBAY_HOSTS,
    trackers: {
      'eBay click tracking': '_trksid _trkparms _from hash amdata itmmeta itmprp',
      'eBay affiliate tracking': 'mkevt mkcid mkrid campid toolid customid',
      'eBay share tracking': 'ssspo sssrc ssuid widget_ver media',
    },
    functional: { 'Search terms': '_nkw', 'Product option': 'var' },
  },
  {
    hosts: '*.aliexpress.com *.aliexpress.us *.aliexpress.ru',
    trackers: {
      'AliExpress click tracking': `spm scm scm_id scm-url pvid algo_* btsid ws_ab_test gps-id
        pdp_npi curPageLogUid utparam utparam-url`,
      'AliExpress affiliate tracking': 'aff_* afSmartRedirect sk terminal_id',
    },
    functional: { 'Search terms': 'SearchText', 'Product option': 'sku_id' },
  },
  {
    hosts: '*.taobao.com *.tmall.com *.alibaba.com *.1688.com',
    trackers: { 'Alibaba click tracking': 'spm scm pvid ali_refid ali_trackid ut_sk utparam' },
  },
  {
    hosts: '*.etsy.com',
    trackers: { 'Etsy click tracking': 'ref click_key click_sum ga_* organic_search_click' },
  },
  {
    hosts: '*.walmart.com',
    trackers: { 'Walmart click tracking': 'athbdg athcpid athena athpgid athznid wmlspartner' },
  },
  {
    hosts: '*.airbnb.com',
    trackers: {
      'Airbnb share tracking': 'unique_share_id source_impression_id federated_search_id',
    },
  },
  { hosts: 'www.booking.com', trackers: { 'Booking.com click tracking': 'label srpvid srepoch' } },
  { hosts: 'store.steampowered.com', trackers: { 'Steam click source': 'snr' } },
  {
    hosts: '*.apple.com',
    trackers: { 'Apple campaign tag': 'itsct itscg ign-itsct ign-itscg afid' },
  },

  // Search engines and documents
  {
    hosts: GOOGLE_HOSTS,
    trackers: {
      'Google click tracking': 'ved uact entry g_ep g_st',
      'Google search session': 'ei sei sxsrf sca_esv sca_upv iflsig fbs',
      'What was typed in the search box': 'oq aqs gs_*',
      'Browser details': 'rlz source sourceid sclient biw bih dpr',
    },
    functional: {
      'Search terms': 'q',
      'Search type': 'tbm udm',
      'Search filters': 'tbs',
      Country: 'gl',
    },
  },
  {
    hosts: 'maps.google.com maps.app.goo.gl',
    trackers: { 'Google Maps share source': 'entry g_ep g_st' },
  },
  {
    hosts: 'docs.google.com drive.google.com',
    trackers: { 'Google share source': 'usp', 'Google account that shared it': 'ouid' },
    functional: { Sheet: 'gid', 'Access key': 'resourcekey' },
  },
  {
    hosts: 'play.google.com',
    trackers: { 'Google Play campaign tag': 'pcampaignid' },
    functional: { 'Item ID': 'id' },
  },
  {
    hosts: 'bing.com www.bing.com',
    // Not "sp", which holds the pins of a map.
    trackers: { 'Bing search tracking': 'cvid form FORM pq qs sc sk ghc ghsh ghacc' },
    functional: { 'Search terms': 'q' },
  },

  // Publishers
  { hosts: '*.msn.com', trackers: { 'MSN click tracking': 'ocid cvid pc ei' } },
  {
    hosts: '*.medium.com',
    trackers: { 'Medium click source': 'source' },
    functional: { 'Friend link key': 'sk' },
  },
  { hosts: '*.substack.com', trackers: { 'Substack referrer ID': 'r' } },
  {
    hosts: '*.nytimes.com',
    trackers: { 'New York Times share tracking': 'smid smtyp referringSource emc' },
    functional: { 'Gift article code': 'unlocked_article_code' },
  },
  { hosts: '*.theguardian.com', trackers: { 'Guardian campaign tag': 'CMP' } },
  { hosts: '*.wikipedia.org', trackers: { 'Wikipedia share source': 'wprov' } },
];
