import fc from 'fast-check';
import { findScriptNavigation } from './findScriptNavigation';

describe('findScriptNavigation', () => {
  it.each([
    'location = "/a"',
    "window.location.href = '/a';",
    'document.location = `/a`',
    'window.top["location"].assign("/a")',
    'window.opener = null; location.replace("\\/\\u0061")',
    '<!--\nself.location = "/a"\n//-->',
    'if (window.log) log()\nlocation = "/a"',
    '!function () { track(), location = "/a" }()',
    '(function () { location = "/a" }).call(this)',
    'try { location.replace("/a") } catch (error) { location = "/b" }',
    'setTimeout(() => location = "/a", 3000)',
    'setTimeout("location = \'/a\'", 500)',
    'setTimeout(leave, 10 * 1000); function leave() { location = "/a" }',
    'const leave = () => { location = "/a" }; leave()',
    'window.onload = function () { location = "/a" }',
    'document.addEventListener("DOMContentLoaded", () => { location = "/a" })',
    '$(document).ready(function () { location = "/a" })',
    'location = "/b"; location = "/a"',
    'setTimeout(() => location = "/b", 500); location = "/a"',
    'window.open("/a", "_self")',
  ])('reads the literal target of: %s', async (script) => {
    expect(await findScriptNavigation([script])).toMatchObject({ reference: '/a' });
  });

  it.each([
    'location = "/a" + id',
    'location.replace(atob("L2E="))',
    'location.href = `/${path}`',
    'location.href += "/a"',
    'location.href = target',
    'document.forms[0].submit()',
    'onload = () => document.getElementById("next").submit()',
  ])('reports a computed target for: %s', async (script) => {
    expect(await findScriptNavigation([script])).toMatchObject({ reference: null });
  });

  it.each([
    'if (isMobile) location = "/a"',
    'if (isMobile) { render() } else { location = "/a" }',
    'isMobile && (location = "/a")',
    'isMobile ? location.replace("/a") : render()',
    '(function () { if (isSignedIn) return; location = "/a" })()',
    'try { render() } catch (error) { location = "/a" }',
    'button.onclick = () => { location = "/a" }',
    'addEventListener("click", () => { location = "/a" })',
    'button.onclick = () => form.submit()',
    '$("form").submit(validate)',
    'window.open("/a")',
    'function leave() { location = "/a" }',
    'setTimeout(() => { location = "/a" }, 15 * 60 * 1000)',
    '// location = "/a"',
    'log("location = \'/a\'")',
    'event.location = "/a"',
    'location.hash = "/a"',
    'location = "/a" }',
    'function repeat() { repeat() } repeat(location)',
  ])('finds no navigation in: %s', async (script) => {
    expect(await findScriptNavigation([script])).toBeNull();
  });

  it.each([
    [16, { reference: '/a', delayMs: 0 }],
    [17, null],
  ])('gives for a navigation inside %i blocks %j', async (depth, expectedNavigation) => {
    const script = `${'{'.repeat(depth)}location = "/a"${'}'.repeat(depth)}`;
    expect(await findScriptNavigation([script])).toEqual(expectedNavigation);
  });

  it('reads a script that follows one with a syntax error', async () => {
    expect(await findScriptNavigation(['{', 'location = "/a"'])).toMatchObject({ reference: '/a' });
  });

  it.each(['('.repeat(16_000), '.a'.repeat(8000) + '()'])(
    'finds no navigation in deeply nested script %#',
    async (nesting) => {
      expect(await findScriptNavigation([`location${nesting}`])).toBeNull();
    },
  );

  it('reads no target other than the literal from any sequence of tokens', async () => {
    const tokens = [
      'location',
      '="/a"',
      '.href',
      '(',
      ')',
      '{',
      '}',
      ';',
      'f',
      'function f()',
      '=>',
      'setTimeout',
      'if(f)',
      ' ',
    ];
    const property = fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...tokens) }),
      async (script) => {
        expect((await findScriptNavigation([script]))?.reference ?? '/a').toBe('/a');
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
