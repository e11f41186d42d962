/** Placeholders that an ad or mail platform replaces with a value when it serves the link. */
const MACRO_PATTERNS = [
  // {keyword}, {ifsearch:{keyword}}, {lpurl+2}, {{campaign.name}} and ${GDPR}
  /\$?\{\{? ?[A-Za-z_](?:[\w.:| -]|\{\w+\})*(?:\+\d)?\}\}?/,
  // Google Ad Manager's %%SITE%%. The lookahead keeps the last "%" from starting an escape.
  /%%[A-Za-z_][\w.:-]*%%(?![\dA-Fa-f]{2})/,
  // Campaign Manager's %epid!
  /%e[a-z]{3}!/,
  // VAST's [CACHEBUSTING]
  /\[[A-Z][A-Z_]{2,}\]/,
  // Mailchimp's *|CAMPAIGN_UID|*
  /\*\|[A-Z][\w:]*\|\*/,
  // TikTok's __CAMPAIGN_NAME__
  /__[A-Z]+(?:_[A-Z]+)*__/,
];

const MACRO = new RegExp(`(${MACRO_PATTERNS.map(({ source }) => source).join('|')})`);

/** Applies `mapMacro` to each macro in `text`, and `mapLiteral` to the text around the macros. */
export function mapMacros(
  text: string,
  mapMacro: (macro: string) => string,
  mapLiteral: (literal: string) => string = (literal) => literal,
): string {
  // Splitting by a capture group puts the matches at the odd indexes.
  return text
    .split(MACRO)
    .map((part, index) => (index % 2 === 1 ? mapMacro(part) : mapLiteral(part)))
    .join('');
}
