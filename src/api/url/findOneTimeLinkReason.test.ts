import fc from 'fast-check';
import { findOneTimeLinkReason } from './findOneTimeLinkReason';
import { parseUrl } from './parseUrl';
import { PAUSE_REASONS } from './pauseReasons';

const TOKEN = '4f9c2e7ab1d04c6e';

const findReason = (link) => findOneTimeLinkReason(parseUrl(link, 'https://app.example'));

describe('findOneTimeLinkReason', () => {
  it.each([
    ['generic', '/login?token=abc123'],
    ['generic', '/magic-link?token=abc'],
    ['generic', `/auth/magic/${TOKEN}`],
    ['generic', `/login/verify?t=${TOKEN}`],
    ['generic', `/?login_token=${TOKEN}`],
    ['generic', `https://login.app.example/?token=${TOKEN}`],
    ['OAuth callback', `/oauth/callback?code=${TOKEN}&state=xyz`],
    ['Firebase', `/__/auth/action?mode=signIn&oobCode=${TOKEN}`],
    ['Supabase', `/auth/v1/verify?token=${TOKEN}&type=magiclink`],
    ['Auth0', '/passwordless/verify_redirect?response_type=code&verification_code=123456'],
    ['Auth.js', `/api/auth/callback/email?callbackUrl=%2F&token=${TOKEN}`],
    ['Keycloak', `/realms/main/login-actions/action-token?key=${TOKEN}`],
    ['Slack', `https://team.slack.com/z-app-123-456-${TOKEN}`],
    ['Notion', `/loginwithemail?state=${TOKEN}&password=abc-def`],
    ['Medium', `/m/callback/email?token=${TOKEN}&operation=login`],
    ['Substack', `/sign-in?token=${TOKEN}`],
    ['Ghost', `/members/?token=${TOKEN}&action=signin`],
    ['Discourse', `/session/email-login/${TOKEN}`],
  ])('recognizes the %s sign-in link %s', (_service, link) => {
    expect(findReason(link)).toBe('sign_in_link');
  });

  it.each([
    ['generic', '/reset-password?token=abc123'],
    ['generic', '/reset-password/abc123'],
    ['generic', `/resetpassword.php?p=${TOKEN}`],
    ['generic', `/password/reset?${TOKEN}`],
    ['ASP.NET', `/Account/ResetPassword?code=${TOKEN}`],
    ['Firebase', `/__/auth/action?mode=resetPassword&oobCode=${TOKEN}`],
    ['Supabase', `/auth/confirm?token_hash=${TOKEN}&type=recovery`],
    ['Auth0', `/u/reset-verify?ticket=${TOKEN}`],
    ['Devise', `/users/password/edit?reset_password_token=${TOKEN}`],
    ['Django', `/accounts/reset/MQ/c3k1ab-${TOKEN}/`],
    ['Laravel', `/password/reset/${TOKEN}?email=a%40mail.example`],
    ['WordPress', `/blog/wp-login.php?action=rp&key=${TOKEN}&login=admin`],
    ['WooCommerce', `/my-account/lost-password/?key=${TOKEN}&id=7`],
    ['Okta', '/signin/reset-password/drpXqLzTwVbnKe'],
    ['GitHub', `/password_reset/${TOKEN}`],
  ])('recognizes the %s password reset link %s', (_service, link) => {
    expect(findReason(link)).toBe('password_reset_link');
  });

  it.each([
    ['generic', '/verify-email?token=abc123'],
    ['generic', `/activate/${TOKEN}`],
    ['generic', '/confirm?code=123456'],
    ['generic', '/verify/550e8400-eabc-fdda-a716-446655440000'],
    ['generic', `/verify-email?verificationId=${TOKEN}`],
    ['generic', `/verify?email=a%40mail.example&v=${TOKEN}`],
    ['generic', `/invite?token=${TOKEN}`],
    ['Firebase', `/__/auth/action?mode=verifyEmail&oobCode=${TOKEN}`],
    ['Supabase', `/auth/v1/verify?token=${TOKEN}&type=signup`],
    ['Auth0', `/u/email-verification?ticket=${TOKEN}`],
    ['Devise', `/users/confirmation?confirmation_token=${TOKEN}`],
    ['django-allauth', `/accounts/confirm-email/MQ:1rXabc:${TOKEN}/`],
    ['Laravel', `/email/verify/7/${TOKEN}?expires=1700000000&signature=${TOKEN}`],
    ['WordPress', `/wp-activate.php?key=${TOKEN}`],
    ['Cognito', '/confirmUser?client_id=abc&user_name=u&confirmation_code=123456'],
    ['Okta', `https://team.okta.com/welcome/${TOKEN}`],
    ['GitHub', '/users/u/emails/7/confirm_verification/12345678'],
    ['Mailchimp', 'https://shop.us1.list-manage.com/subscribe/confirm?u=1a&id=2b&e=3c'],
  ])('recognizes the %s confirmation link %s', (_service, link) => {
    expect(findReason(link)).toBe('email_confirmation_link');
  });

  it('prefers unsubscribing to the other purposes', () => {
    expect(findReason(`/unsubscribe/confirm?token=${TOKEN}`)).toBe('unsubscribe_link');
  });

  it.each([
    '/login?next=%2Freset-password%3Ftoken%3Dabc123',
    '/login?token=',
    `/login?csrf_token=${TOKEN}`,
    '/login/oauth2/authorize',
    `/u/login?state=${TOKEN}`,
    `/oauth/authorize?client_id=${TOKEN}&response_type=code&code_challenge=${TOKEN}`,
    `/${TOKEN}/login`,
    `https://login.app.example/${TOKEN}/oauth2/authorize?id=123456`,
    '/forgot-password',
    `/forgot-password?gclid=${TOKEN}`,
    '/reset-password/12345678-what-to-do-first',
  ])('ignores %s, which has no secret', (link) => {
    expect(findReason(link)).toBeNull();
  });

  it.each([
    `/report.pdf?token=${TOKEN}`,
    '/sale?code=SPRING25',
    '/signup?code=SPRING25',
    '/invite/kQzPwRtY',
    '/Magic-Mouse/dp/B012345678',
    '/news/economic-recovery/12345678',
    `/authors/${TOKEN}`,
    `/team/auth/commit/${TOKEN}`,
    `/how-to-reset-your-password/${TOKEN}`,
    `/order-confirmation?key=${TOKEN}`,
    `https://slack.com.app.example/z-app-123-${TOKEN}`,
  ])('ignores %s, which has no account purpose', (link) => {
    expect(findReason(link)).toBeNull();
  });

  it('ignores a secret in the fragment, which no request contains', () => {
    expect(findReason(`/magic-link#token=${TOKEN}`)).toBeNull();
  });

  it('returns a reason or null for any URL', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true }), (link) => {
        expect([...PAUSE_REASONS, null]).toContain(findReason(link));
      }),
      { seed: 1 },
    );
  });
});
