import { createEditorStore, hasUnexportedEdits } from './editorStore';

let store;

const getUrl = () => store.getState().draft.link.url;
const getRows = () => store.getState().draft.editableUrl.params;
const getRemovedParams = () => store.getState().draft.removedParams;
const changeRowAt = (index, changes) => store.getState().changeRow(getRows().at(index).id, changes);

function openEditor(url, originalUrl = undefined) {
  store = createEditorStore(url, originalUrl);
  return store.getState();
}

function typeBase(text) {
  for (let length = 1; length <= text.length; length += 1) {
    store.getState().changeBase(text.slice(0, length));
  }
}

describe('the base', () => {
  it('splits a pasted link at once', () => {
    openEditor('').changeBase('https://a.io/p?x=1#top');
    expect(store.getState().draft.editableUrl).toMatchObject({
      base: 'https://a.io/p',
      params: [{ key: 'x', value: '1' }],
      fragment: 'top',
    });
  });

  it.each([
    ['replaces the unedited rows of another link', 'https://b.io/?y=3', 'https://b.io/?y=3&x=2'],
    [
      'keeps the rows for a new address with no query',
      'https://b.io/',
      'https://b.io/?token=1&x=2#top',
    ],
    [
      'keeps the rows for an appended query',
      'https://a.io/p?y=3',
      'https://a.io/p?y=3&token=1&x=2#top',
    ],
    [
      'keeps the rows for a "?" typed inside the address',
      'https://a.io/?p',
      'https://a.io/?p&token=1&x=2#top',
    ],
  ])('%s', (_description, base, expected) => {
    openEditor('https://a.io/p?token=1&x=1#top');
    changeRowAt(1, { value: '2' });
    store.getState().changeBase(base);
    expect(getUrl()).toBe(expected);
  });

  it('replaces the rows if another link is pasted into the cleared field', () => {
    const editor = openEditor('https://a.io/?token=1');
    editor.changeBase('');
    editor.changeBase('https://b.io/?y=2');
    expect(getUrl()).toBe('https://b.io/?y=2');
  });

  it('forgets the removed trackers of a replaced link', () => {
    const editor = openEditor('https://a.io/?gclid=1');
    editor.removeTrackers();
    editor.changeBase('https://b.io/?fbclid=2');
    expect(getRemovedParams()).toEqual([]);
  });

  it('keeps the rows if the pasted text is not a link', () => {
    openEditor('https://a.io/p?x=1').changeBase('Lunch? At noon');
    expect(getRows()).toMatchObject([{ key: 'x' }]);
  });

  it('takes the link out of a pasted message at once', () => {
    openEditor('').changeBase('Spring Sale\nhttps://a.io/p');
    expect(getUrl()).toBe('https://a.io/p');
  });

  it('does not split a query while it is typed', () => {
    openEditor('');
    typeBase('a.io/p?x=12');
    expect([getRows(), getUrl()]).toEqual([[], 'https://a.io/p?x=12']);
  });

  it('splits a typed query before removing trackers', () => {
    const editor = openEditor('');
    typeBase('a.io/p?gclid=1&x=2');
    editor.removeTrackers();
    expect(getUrl()).toBe('https://a.io/p?x=2');
  });
});

describe('rows', () => {
  it('drops the "?" and keeps the fragment when the last row is deleted', () => {
    openEditor('https://a.io/p?x=1#top').deleteRow(getRows()[0].id);
    expect(getUrl()).toBe('https://a.io/p#top');
  });

  it('edits one of two rows with the same key', () => {
    openEditor('https://a.io/?x=a+b&x=a+b');
    changeRowAt(1, { value: 'c d' });
    expect(getUrl()).toBe('https://a.io/?x=a+b&x=c%20d');
  });

  it('gives every row a distinct id', () => {
    const editor = openEditor('https://a.io/?gclid=1&x=2');
    editor.removeTrackers();
    editor.addRow();
    editor.changeBase('https://a.io/?y=3');
    editor.applyTags([{ key: 'utm_id', value: '4' }]);
    editor.restoreTracker(getRemovedParams()[0]);
    expect(new Set(getRows().map(({ id }) => id)).size).toBe(5);
  });

  it('activates an existing tag without adding a row', () => {
    openEditor('https://a.io/?utm_source=a').activateTag('utm_source');
    expect(getRows().map(({ id }) => id)).toEqual([store.getState().activeField.rowId]);
  });
});

describe('the fragment', () => {
  it.each([
    ['https://a.io/', '#top', 'https://a.io/#top'],
    ['https://a.io/#top', '/route?tab=2', 'https://a.io/#/route?tab=2'],
    ['https://a.io/#top', '', 'https://a.io/'],
  ])('of %s changed to "%s" gives %s', (url, text, expected) => {
    openEditor(url).changeFragment(text);
    expect(getUrl()).toBe(expected);
  });
});

describe('tracker removal', () => {
  it('restores a tracker once for two calls', () => {
    const editor = openEditor('https://a.io/?gclid=1');
    editor.removeTrackers();
    const [removedParam] = getRemovedParams();
    editor.restoreTracker(removedParam);
    editor.restoreTracker(removedParam);
    expect(getUrl()).toBe('https://a.io/?gclid=1');
  });

  it('keeps earlier removals restorable after a second removal', () => {
    const editor = openEditor('https://a.io/?gclid=1');
    editor.removeTrackers();
    editor.removeTrackers();
    expect(getRemovedParams()).toMatchObject([{ key: 'gclid' }]);
  });

  it('restores a tracker at its index after a repair', () => {
    const editor = openEditor('https://a.io/?a=1&gclid=2&amp;b=3');
    editor.removeTrackers();
    editor.applyRepair('escaped_ampersand');
    editor.restoreTracker(getRemovedParams()[0]);
    expect(getUrl()).toBe('https://a.io/?a=1&gclid=2&b=3');
  });
});

describe('a repair', () => {
  it('keeps a row whose key is missing', () => {
    const editor = openEditor('https://a.io/?a=1&amp;b=2');
    editor.addRow();
    changeRowAt(-1, { value: 'typed' });
    editor.applyRepair('escaped_ampersand');
    expect(getRows().map(({ value }) => value)).toEqual(['1', '2', 'typed']);
  });
});

describe('hasUnexportedEdits', () => {
  beforeEach(() => {
    openEditor('https://a.io/?x=1', 'https://short.io/a');
  });

  it('is false after an edit is reverted', () => {
    changeRowAt(0, { value: '2' });
    changeRowAt(0, { value: '1' });
    expect(hasUnexportedEdits(store.getState())).toBe(false);
  });

  it('is false for a blank added row', () => {
    store.getState().addRow();
    expect(hasUnexportedEdits(store.getState())).toBe(false);
  });

  it('is true for a value whose key is missing', () => {
    store.getState().addRow();
    changeRowAt(-1, { value: 'typed' });
    expect(hasUnexportedEdits(store.getState())).toBe(true);
  });

  it('is true for an edit after an export', () => {
    changeRowAt(0, { value: '2' });
    store.getState().markExported(getUrl());
    changeRowAt(0, { value: '3' });
    expect(hasUnexportedEdits(store.getState())).toBe(true);
  });

  it('is true for an edit to the version that is not shown', () => {
    changeRowAt(0, { value: '2' });
    store.getState().selectVersion('original');
    expect(hasUnexportedEdits(store.getState())).toBe(true);
  });
});
