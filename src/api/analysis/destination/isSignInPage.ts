import type { ParsedUrl } from '../../url/parseUrl';
import type { Page } from '../page/PageCollector';
import { getReturnReference } from './getReturnReference';

const SIGN_IN_HOSTNAME = /^(?:login|logon|signin|sso|auth|idp)\.[^.]+\./;
const SIGN_IN_PATHS = [
  /\/(?:wp-|service|user[-_]?)?(?:log|sign)[-_]?[io]n(?:\.\w+)?(?:[/;]|$)/i,
  /\/(?:auth|authenticate|authorize|authwall|sso|saml2?|sessions?\/new|adfs\/ls)\/?$/i,
];
const ARTICLE_PATH =
  /\/(?:articles?|blog|docs?|guides?|help|questions|reference|tags?|topics?|wiki)\//i;

const TITLE_SEPARATOR = / [-–—|·•‹»] |: /;
const SIGN_IN_TITLES = [
  /^(?:please )?(?:log|sign)[ -]?[io]n(?:$| required$| to | or )/i,
  /^(?:anmelden|connexion|se connecter|iniciar sesión|fazer login|accedi|inloggen|logga in)$/i,
  /^(?:zaloguj się|giriş yap|войти|вход|ログイン|登录|登入|로그인|تسجيل الدخول)$/i,
];

/** "/docs/login" is about signing in, while "/docs/login?next=/docs/private" is a form. */
function isArticleUrl(url: ParsedUrl): boolean {
  return ARTICLE_PATH.test(url.pathname) && getReturnReference(url) === null;
}

export function isSignInUrl(url: ParsedUrl): boolean {
  const { hostname, pathname } = url;
  const hasSignInName =
    SIGN_IN_HOSTNAME.test(hostname) || SIGN_IN_PATHS.some((pattern) => pattern.test(pathname));
  return hasSignInName && !isArticleUrl(url);
}

function isSignInTitle(title: string): boolean {
  return title
    .split(TITLE_SEPARATOR)
    .some((part) => SIGN_IN_TITLES.some((pattern) => pattern.test(part)));
}

export function isSignInPage(url: ParsedUrl, page: Page): boolean {
  const hasSignInTitle = isSignInTitle(page.metadata.title ?? '') && !isArticleUrl(url);
  return page.isPasswordForm || hasSignInTitle || isSignInUrl(url);
}
