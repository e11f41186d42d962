import type { KeyValueStorage } from '../../src/api/services';
import { createAnalysisRepository } from '../../src/api/storage/analysisRepository';
import { createSampleHistory } from '../samples/sampleAnalyses';
import { SAMPLE_LINKS } from '../samples/sampleLinks';
import type { FakeDevice } from '../standIns/createFakeDevice';
import type { FakeQrScanner } from '../standIns/createFakeQrScanner';
import { TEST_API_KEYS } from '../standIns/createFakeScanner';

type StandIns = { device: FakeDevice; qrScanner: FakeQrScanner; storage: KeyValueStorage };

function getInput(form: HTMLFormElement, name: string): HTMLInputElement {
  return form.elements.namedItem(name) as HTMLInputElement;
}

function appendElement(parent: Element | null, tagName: string, textContent: string): HTMLElement {
  const element = Object.assign(document.createElement(tagName), { textContent });
  parent?.append(element);
  return element;
}

function listSamples(form: HTMLFormElement): void {
  form.querySelectorAll('#samples, #keys').forEach((list) => list.replaceChildren());
  for (const { label, text } of SAMPLE_LINKS) {
    const button = appendElement(form.querySelector('#samples'), 'button', label);
    button.title = text;
    button.onclick = () => {
      getInput(form, 'text').value = text;
      getInput(form, 'deepLink').click();
    };
  }
  for (const { apiKey, description } of TEST_API_KEYS) {
    appendElement(form.querySelector('#keys'), 'dt', apiKey);
    appendElement(form.querySelector('#keys'), 'dd', description);
  }
}

function connectButtons(form: HTMLFormElement, { device, qrScanner, storage }: StandIns): void {
  const handlersByName: Record<string, (text: string) => void> = {
    share: (text) => device.sendIncomingText({ source: 'share', text }),
    deepLink: (text) =>
      device.sendIncomingText({
        source: 'deep_link',
        text: `linkloupe://analyze?url=${encodeURIComponent(text)}`,
      }),
    camera: qrScanner.showCode,
    picture(text) {
      qrScanner.state.pictureResult = text
        ? { status: 'found', texts: [text] }
        : { status: 'not_found' };
    },
    async history() {
      const { writeAnalysis } = createAnalysisRepository(storage);
      const analyses = createSampleHistory(getInput(form, 'historySize').valueAsNumber);
      await Promise.all(analyses.map(writeAnalysis));
      location.reload();
    },
    restart: () => location.reload(),
  };
  for (const [name, handleClick] of Object.entries(handlersByName)) {
    getInput(form, name).onclick = () => handleClick(getInput(form, 'text').value);
  }
}

function connectCheckboxes(form: HTMLFormElement, { device, qrScanner }: StandIns): void {
  const handlersByName: Record<string, (isChecked: boolean) => void> = {
    dark: (isChecked) => device.setColorScheme(isChecked ? 'dark' : 'light'),
    offline: (isChecked) => device.setOnline(!isChecked),
    background: (isChecked) => device.setInForeground(!isChecked),
    cameraDenied: (isChecked) => (qrScanner.state.isPermissionGranted = !isChecked),
  };
  for (const [name, handleChange] of Object.entries(handlersByName)) {
    const checkbox = getInput(form, name);
    checkbox.onchange = () => handleChange(checkbox.checked);
    handleChange(checkbox.checked);
  }
}

/** Wires the controls beside the phone frame to the stand-ins, and returns the page's logger. */
export function connectControls(page: Document, standIns: StandIns): (message: string) => void {
  const form = page.querySelector('form');
  if (form === null) {
    throw new Error('The app must run inside the phone frame. Open "/" instead of "/app".');
  }
  listSamples(form);
  connectButtons(form, standIns);
  connectCheckboxes(form, standIns);
  return (message) => void appendElement(form.querySelector('#log'), 'li', message);
}
