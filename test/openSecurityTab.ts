import { analyzeLink, renderApp, selectTab } from './renderApp';
import { redirectTo, servePage } from './routes';

export const SHORT_URL = 'https://short.example/a';
export const FINAL_URL = 'https://shop.example/sale';

/** Analyzes a link that redirects to `finalUrl`, with `apiKey` saved, and selects Security. */
export async function openSecurityTab(
  apiKey,
  finalUrl = FINAL_URL,
  finalRoute = servePage('Sale'),
) {
  const routes = { [SHORT_URL]: redirectTo(finalUrl), [finalUrl]: finalRoute };
  const app = await renderApp({ routes });
  app.device.state.apiKey = apiKey;
  const getReport = jest.spyOn(app.securityScanner, 'getReport');
  const submitUrl = jest.spyOn(app.securityScanner, 'submitUrl');
  await analyzeLink(SHORT_URL);
  await selectTab('Security');
  const getLookupUrls = () => getReport.mock.calls.map(([url]) => url);
  return { ...app, routes, getReport, submitUrl, getLookupUrls };
}
