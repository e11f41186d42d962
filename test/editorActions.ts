import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from './renderApp';

/** Starts the app with `options`, opens "Build link" and pastes `url` into the base field. */
export async function openEditor(url, options = {}) {
  const standIns = await renderApp(options);
  await pressButton('Build link');
  await enterText('Base URL', url);
  return standIns;
}

export async function addParam(key, value) {
  await pressButton('Add parameter');
  await enterText(screen.getAllByLabelText(/^Key \d+$/).at(-1).props.accessibilityLabel, key);
  await enterText(`Value of ${key}`, value);
}

export function getPreview() {
  return screen.getByLabelText('Preview');
}
