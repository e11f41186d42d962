import { sanitizeText } from '../../text/sanitizeText';
import { decodePercentEncoding } from '../decodePercentEncoding';
import type { ParsedUrl } from '../parseUrl';
import type { UrlWarning } from './urlWarning';

export type DownloadHeaders = {
  /** A lower-case media type without parameters. */
  contentType: string | null;
  fileName: string | null;
};

// Windows ignores trailing dots and spaces in a file name.
const PROGRAM_EXTENSION =
  /.\.(?:exe|msi|msix|msixbundle|appx|appxbundle|appinstaller|scr|pif|cpl|bat|cmd|ps1|vbs|vbe|wsf|hta|lnk|jar|apk|apks|apkm|xapk|aab|ipa|mobileconfig|dmg|pkg|deb|rpm|appimage)[. ]*$/i;
const PROGRAM_CONTENT_TYPES = new Set([
  'application/hta',
  'application/java-archive',
  'application/msix',
  'application/vnd.android.package-archive',
  'application/vnd.debian.binary-package',
  'application/vnd.microsoft.portable-executable',
  'application/x-apple-aspen-config',
  'application/x-apple-diskimage',
  'application/x-debian-package',
  'application/x-dosexec',
  'application/x-executable',
  'application/x-ms-installer',
  'application/x-msdos-program',
  'application/x-msdownload',
  'application/x-msi',
  'application/x-rpm',
]);

function getFileName({ pathname }: ParsedUrl): string {
  return decodePercentEncoding(pathname.slice(pathname.lastIndexOf('/') + 1));
}

/** Checks the response's `download` headers if they are known, or else the path of `url`. */
export function findProgramWarning(url: ParsedUrl, download?: DownloadHeaders): UrlWarning | null {
  // U+202E displays "photo\u202Egpj.exe" as "photoexe.jpg".
  const fileName = sanitizeText(download?.fileName ?? getFileName(url));
  if (PROGRAM_EXTENSION.test(fileName)) {
    return { code: 'program_download', severity: 'caution', fileName };
  }
  return PROGRAM_CONTENT_TYPES.has(download?.contentType ?? '')
    ? { code: 'program_download', severity: 'caution', fileName: null }
    : null;
}
