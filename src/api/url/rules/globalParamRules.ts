/**
 * Maps a label, which users see, to a whitespace-separated list of case-sensitive keys. A key that
 * ends with "*" is a prefix, and applies only if no key matches exactly.
 */
export type KeysByLabel = Record<string, string>;

export type ParamRules = {
  /** Parameters whose removal does not change the page that opens. */
  trackers: KeysByLabel;
  /** Parameters that the page uses. They are labelled and never removed. */
  functional?: KeysByLabel;
};

/** Rules for every site. A tracker belongs here only if no site uses its key for anything else. */
export const GLOBAL_PARAM_RULES: ParamRules = {
  trackers: {
    // Campaign tags
    'Campaign source': 'utm_source',
    'Campaign medium': 'utm_medium',
    'Campaign name': 'utm_campaign',
    'Campaign search term': 'utm_term',
    'Campaign content': 'utm_content',
    'Campaign ID': 'utm_id',
    'Campaign tag': 'utm_*',
    'On-site campaign tag': 'itm_source itm_medium itm_campaign itm_term itm_content',

    // Advertising
    'Google Ads click ID': 'gclid gbraid wbraid dclid',
    'Google Ads click source': 'gclsrc gad_source gad_campaignid',
    'Google Shopping click ID': 'srsltid',
    'Facebook click ID': 'fbclid',
    'Facebook share tracking': 'fb_action_ids fb_action_types fb_ref fb_source mibextid',
    'Instagram share ID': 'igshid',
    'Microsoft Ads click ID': 'msclkid',
    'TikTok click ID': 'ttclid',
    'X click ID': 'twclid',
    'X share tracking': '__twitter_impression',
    'LinkedIn click ID': 'li_fat_id',
    'Pinterest click ID': 'epik',
    'Snapchat click ID': 'ScCid sccid',
    'Reddit click ID': 'rdt_cid',
    'Quora click ID': 'qclid',
    'Yandex click ID': 'yclid ymclid ysclid',
    'Taboola click ID': 'tblci',
    'Outbrain click ID': 'dicbo ob_click_id',
    'myTarget click ID': 'rb_clickid',

    // Analytics
    'Google Analytics visitor ID': '_ga _gl',
    'Adobe campaign tag': 's_cid s_kwcid ef_id',
    'Adobe visitor ID': 'adobe_mc adobe_mc_ref adobe_mc_sdid',
    'Matomo campaign tag': `mtm_* matomo_campaign matomo_keyword piwik_campaign piwik_kwd
      pk_campaign pk_cid pk_content pk_cpn pk_keyword pk_kwd pk_medium pk_source`,
    'Matomo visitor ID': 'pk_vid',
    'Piano Analytics campaign tag': `xtor at_campaign at_campaign_type at_creation at_custom*
      at_emailtype at_format at_link_* at_medium at_ptr_name at_recipient_* at_send_date`,
    'Webtrends campaign tag': 'WT.mc_id WT.mc_ev WT.srch wt.mc_id',
    'Mapp campaign tag': 'wt_mc wt_zmc wtrid',
    'Comscore campaign tag': 'ns_campaign ns_fee ns_linkname ns_mchannel ns_source',
    'Openstat campaign tag': '_openstat',
    'Branch click tracking': '_branch_match_id _branch_referrer',
    'Yahoo referrer tracking': 'guccounter guce_referrer guce_referrer_sig',
    'Wicked Reports click ID': 'wickedid',

    // Mail and marketing automation
    'Mailchimp campaign ID': 'mc_cid mc_tc',
    'Mailchimp recipient ID': 'mc_eid',
    'HubSpot e-mail tracking': '_hsenc _hsmi',
    'HubSpot visitor ID': '__hsfp __hssc __hstc',
    'HubSpot click tracking': 'hsCtaTracking hsa_*',
    'Marketo recipient ID': 'mkt_tok',
    'Klaviyo recipient ID': '_kx _ke',
    'Eloqua e-mail tracking': 'elq elqTrack elqTrackId elqCampaignId elqaid elqak elqat',
    'Salesforce e-mail tracking': 'sfmc_id sfmc_sub sfmc_activityid et_rid',
    'ActiveCampaign recipient ID': 'vgo_ee',
    'MailerLite recipient ID': 'ml_subscriber ml_subscriber_hash',
    'Kit recipient ID': 'ck_subscriber_id',
    'Drip recipient ID': '__s',
    'Vero recipient ID': 'vero_id vero_conv',
    'Omeda recipient ID': 'oly_anon_id oly_enc_id',
    'Omnisend recipient ID': 'omnisendContactID',
    'Emarsys e-mail tracking': 'sc_customer sc_eh sc_lid sc_llid sc_src sc_uid',
    'Blueshift e-mail tracking': 'bsft_*',
    'Listrak e-mail tracking': 'trk_contact trk_module trk_msg trk_sid',
    'Acoustic e-mail tracking': 'spJobID spMailingID spReportId spUserID',
    'Dotdigital e-mail tracking': 'dm_i',
    'Squarespace e-mail tracking': 'ss_campaign_* ss_email_id ss_source',
    'beehiiv click ID': '_bhlid',

    // Affiliate networks
    'Impact affiliate click ID': 'irclickid irgwc',
    'CJ affiliate click ID': 'cjevent cjdata',
    'Rakuten affiliate tracking': 'ranEAID ranMID ranSiteID',
    'Awin affiliate click ID': 'awc',
    'ShareASale affiliate click ID': 'sscid',
    'Tradedoubler affiliate click ID': 'tduid',
    'Admitad affiliate click ID': 'admitad_uid',
  },
  functional: {
    'Search terms': 'query search',
    'Page number': 'page',
    Language: 'hl lang locale',
    'Where to go next': 'redirect_uri redirect_url redirect_to return_to return_url returnUrl',
    'Link signature': 'Signature signature X-Amz-Signature X-Goog-Signature',
    'Link expiry': 'Expires expires X-Amz-Expires X-Goog-Expires',
  },
};
