import { decodePercentEncoding } from './decodePercentEncoding';
import { parseHttpUrl } from './parseUrl';

type Intent = {
  packageName: string | null;
  /** The page that a browser opens if the app is not installed. Always http or https. */
  fallbackUrl: string | null;
};

const FIELDS_PREFIX = '#Intent;';
const PACKAGE_NAME = /^[a-z][\w.]{0,254}$/i;

/** Android keeps the last value of a repeated field. */
function getFieldValue(fields: string[], name: string): string {
  const field = fields.filter((candidate) => candidate.startsWith(`${name}=`)).at(-1) ?? '';
  return decodePercentEncoding(field.slice(name.length + 1));
}

/** Reads an Android `intent:…#Intent;name=value;end` URL. Returns null for any other scheme. */
export function parseIntentUrl(url: string): Intent | null {
  if (!/^intent:/i.test(url)) {
    return null;
  }
  const fieldsIndex = url.lastIndexOf(FIELDS_PREFIX);
  const fields = fieldsIndex === -1 ? [] : url.slice(fieldsIndex).split(';');
  const packageName = getFieldValue(fields, 'package');
  return {
    packageName: PACKAGE_NAME.test(packageName) ? packageName : null,
    fallbackUrl: parseHttpUrl(getFieldValue(fields, 'S.browser_fallback_url'))?.href ?? null,
  };
}
