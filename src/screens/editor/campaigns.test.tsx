import { screen } from '@testing-library/react-native';
import { getPreview, openEditor } from '../../../test/editorActions';
import { enterText, pressButton } from '../../../test/renderApp';

const TAGGED_URL = 'https://a.io/?utm_source=news&utm_medium=email';

async function reopenEditor({ restartApp }, url) {
  await restartApp();
  await pressButton('Build link');
  await enterText('Base URL', url);
}

async function submitPresetName(name) {
  await enterText('Preset name', name);
  await pressButton('Save');
}

describe('suggestions', () => {
  it('fills a tag with a value from a link that was copied before', async () => {
    const app = await openEditor(TAGGED_URL);
    await pressButton('Copy');
    await reopenEditor(app, 'https://b.io/');
    await pressButton('Add Source tag');
    await pressButton('Use news');
    expect(getPreview()).toHaveTextContent('https://b.io/?utm_source=news');
  });
});

describe('hints', () => {
  it.each([
    [`${TAGGED_URL}&utm_source=ads`, /^utm_source appears more than once/],
    ['https://a.io/?utm_medium=email', /^Add a source/],
    ['https://a.io/?utm_source=news', /^Add a medium/],
    [`${TAGGED_URL}&utm_term=Shoes`, /^utm_term has capital letters/],
    [`${TAGGED_URL}&utm_term=red+shoes`, /^utm_term has a space/],
  ])('for %s shows %s and does not block Copy', async (url, expectedHint) => {
    await openEditor(url);
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
  });
});

describe('a saved preset', () => {
  let app;

  beforeEach(async () => {
    app = await openEditor(TAGGED_URL);
    await pressButton('Save tags as preset');
    await submitPresetName('Mail');
  });

  it('replaces the tags of the same name in another link', async () => {
    await reopenEditor(app, 'https://b.io/?utm_source=old&q=a+b');
    await pressButton('Apply preset Mail');
    expect(getPreview()).toHaveTextContent('https://b.io/?utm_source=news&q=a+b&utm_medium=email');
  });

  it('can be renamed', async () => {
    await pressButton('Rename preset Mail');
    await submitPresetName('Weekly');
    expect(screen.getByRole('button', { name: /^Apply preset/ })).toHaveAccessibleName(
      'Apply preset Weekly',
    );
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete preset Mail');
    await pressButton('Delete');
    expect(screen.queryByText('Mail')).toBeNull();
  });
});

describe('storage failures', () => {
  it('shows a failed write in the name dialog', async () => {
    const { storage } = await openEditor(TAGGED_URL);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));
    await pressButton('Save tags as preset');
    await submitPresetName('Mail');
    expect(screen.getByText(/^Couldn't save the preset/)).toBeOnTheScreen();
  });

  it('says that a preset is unreadable', async () => {
    await openEditor('', {
      beforeLaunch: ({ storage }) => storage.items.set('campaignPreset:1', '{'),
    });
    expect(screen.getByText("Couldn't read all your presets")).toBeOnTheScreen();
  });
});
