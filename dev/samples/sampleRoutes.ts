import { setTimeout as sleep } from 'node:timers/promises';
import {
  neverRespond,
  redirectTo,
  serveHtml,
  servePage,
  type Route,
  type Routes,
  type ScriptedResponse,
} from '../../test/routes';
import { LAYOUT_ROUTES } from './layoutRoutes';

function delayResponse(delayMs: number, response: ScriptedResponse): Route {
  return () => sleep(delayMs, response);
}

function serveFile(contentType: string, byteLength: number): ScriptedResponse {
  return {
    headers: { 'Content-Type': contentType, 'Content-Length': String(byteLength) },
    body: () => [new Uint8Array(byteLength)],
  };
}

const ARTICLE_HTML = `<!doctype html><head>
  <meta property="og:title" content="Why spring tides have nothing to do with spring">
  <meta property="og:description" content="Twice a month the sun and moon line up, and the sea answers.">
  <meta property="og:site_name" content="Coast Journal">
  <meta name="author" content="Science desk">
  <meta property="article:published_time" content="2026-11-03T08:00:00Z">
  <link rel="canonical" href="https://journal.example/science/spring-tides">
  </head><body><h1>Spring tides</h1></body>`;

export const SAMPLE_ROUTES: Routes = {
  'https://short.example/sale': delayResponse(
    60,
    redirectTo('https://click.mailer.example/c/8f2k'),
  ),
  'https://click.mailer.example/c/8f2k': delayResponse(
    180,
    redirectTo('https://www.shop.example/spring?utm_source=newsletter&utm_medium=email', 301, {
      'Set-Cookie': 'visitor=4be1; Path=/; Secure',
    }),
  ),
  'https://www.shop.example/spring': delayResponse(
    50,
    servePage(
      'Spring Sale',
      'Up to 40% off garden tools, seeds and outdoor furniture until Sunday.',
    ),
  ),

  'https://short.example/tides': redirectTo(
    'https://journal.example/science/spring-tides?fbclid=IwAR2x',
  ),
  'https://journal.example/science/spring-tides': serveHtml(ARTICLE_HTML),

  'https://short.example/mixed': serveHtml('', 200, { Refresh: '0; url=https://go.example/meta' }),
  'https://go.example/meta': serveHtml('<meta http-equiv="refresh" content="0; url=/script">'),
  'https://go.example/script': serveHtml(
    '<script>location.replace("https://www.shop.example/spring")</script>',
  ),

  'https://loop.example/a': redirectTo('/b', 302),
  'https://loop.example/b': redirectTo('/a', 302),

  'https://short.example/slow': delayResponse(400, redirectTo('https://slow.example/page', 302)),
  'https://slow.example/page': delayResponse(3000, servePage('Worth the wait')),
  'https://slow.example/never': neverRespond,

  'https://short.example/gone': redirectTo('https://www.shop.example/winter'),
  'https://www.shop.example/winter': serveHtml('<title>Page not found</title>', 404),

  'https://short.example/parcel': redirectTo(
    'https://paypal.com.account-check.example/update',
    302,
  ),
  'https://paypal.com.account-check.example/update': servePage('Confirm your details'),

  'https://short.example/report': redirectTo('https://files.example/annual-report.pdf'),
  'https://files.example/annual-report.pdf': serveFile('application/pdf', 4_200_000),
  'https://short.example/update': redirectTo('https://files.example/update.apk'),
  'https://files.example/update.apk': serveFile(
    'application/vnd.android.package-archive',
    9_800_000,
  ),

  'https://short.example/app': redirectTo(
    'intent://item/42#Intent;scheme=shop;package=example.shop;S.browser_fallback_url=https%3A%2F%2Fwww.shop.example%2Fspring;end',
    302,
  ),
  'https://short.example/script': redirectTo('javascript:alert(1)', 302),

  'https://docs.example/d/q3-plan': redirectTo(
    'https://accounts.docs.example/login?next=https%3A%2F%2Fdocs.example%2Fd%2Fq3-plan',
    302,
  ),
  'https://accounts.docs.example/login': serveHtml('<title>Sign in</title><input type="password">'),
  'https://tickets.example/tour': serveHtml('<title>Just a moment...</title>', 403, {
    'cf-mitigated': 'challenge',
  }),

  'https://short.example/welcome': redirectTo(
    'https://docs.example/auth/magic-link?token=9f8e7d6c5b4a39281706f5e4d3c2b1a0',
    302,
  ),
  'https://docs.example/auth/magic-link': servePage('You are signed in'),

  'https://shop.example/register': redirectTo('/register/?utm_medium=paid'),
  'https://shop.example/register/': servePage('Create your account'),

  'https://short.example/get': ({ headers }) => {
    const isPhone = headers['user-agent']?.includes('Mobile');
    return redirectTo(`https://get.example/${isPhone ? 'phone' : 'desktop'}`, 302);
  },
  'https://get.example/phone': servePage('Get the app for your phone'),
  'https://get.example/desktop': servePage('Get the app for your computer'),

  ...LAYOUT_ROUTES,
};
