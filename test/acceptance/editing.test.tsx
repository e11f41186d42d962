import { addParam, getPreview } from '../editorActions';
import { analyzeLink, enterText, pressButton, renderApp, selectTab } from '../renderApp';
import { servePage } from '../routes';

describe('adding utm_source=news to https://a.io/p?x=1 and changing x to 2', () => {
  const EXPECTED_URL = 'https://a.io/p?x=2&utm_source=news';
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({ routes: { 'https://a.io/p': servePage('Page') } }));
    await analyzeLink('https://a.io/p?x=1');
    await selectTab('Parameters');
    await pressButton('Edit parameters');
    await addParam('utm_source', 'news');
    await enterText('Value of x', '2');
  });

  it('shows the rebuilt URL in the preview', () => {
    expect(getPreview()).toHaveTextContent(EXPECTED_URL);
  });

  it('copies the rebuilt URL', async () => {
    await pressButton('Copy');
    expect(device.state.clipboardText).toBe(EXPECTED_URL);
  });
});
