import type { ParsedUrl } from '../../url/parseUrl';
import type { Page } from '../page/PageCollector';

const SIGN_IN_HOSTNAME = /^(?:login|logon|signin|sso|auth|idp)\.[^.]+\./;
const SIGN_IN_PATHS = [
  /\/(?:wp-|service|user[-_]?)?(?:log|sign)[-_]?[io]n(?:\.\w+)?(?:[/;]|$)/i,
  /\/(?:auth|authenticate|authorize|authwall|sso|saml2?|sessions?\/new|adfs\/ls)\/?$/i,
];
// A page under one of these is about signing in, and is not a form.
const ARTICLE_PATH =
  /\/(?:articles?|blog|docs?|guides?|help|questions|reference|tags?|topics?|wiki)\//i;

const TITLE_SEPARATOR = / [-–—|·•‹»] |: /;
const SIGN_IN_TITLES = [
  /^(?:please )?(?:log|sign)[ -]?[io]n(?:$| required$| to | or | with )/i,
  /^(?:anmelden|connexion|se connecter|iniciar sesión|fazer login|accedi|inloggen|logga in)$/i,
  /^(?:zaloguj się|giriş yap|войти|вход|ログイン|登录|登入|로그인|تسجيل الدخول)$/i,
];

export function isSignInUrl({ hostname, pathname }: ParsedUrl): boolean {
  const hasSignInName =
    SIGN_IN_HOSTNAME.test(hostname) || SIGN_IN_PATHS.some((pattern) => pattern.test(pathname));
  return hasSignInName && !ARTICLE_PATH.test(pathname);
}

function isSignInTitle(title: string): boolean {
  return title
    .split(TITLE_SEPARATOR)
    .some((part) => SIGN_IN_TITLES.some((pattern) => pattern.test(part)));
}

export function isSignInPage(url: ParsedUrl, page: Page): boolean {
  const hasSignInTitle =
    isSignInTitle(page.metadata.title ?? '') && !ARTICLE_PATH.test(url.pathname);
  return page.isPasswordForm || hasSignInTitle || isSignInUrl(url);
}
