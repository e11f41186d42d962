import { screen } from '@testing-library/react-native';
import { emitEvent, enterText, pressButton, renderApp } from '../../../test/renderApp';
import { neverRespond, redirectTo, servePage } from '../../../test/routes';
import * as screenModule from './BatchScreen';
import * as filtersModule from './results/BatchFilters';
import * as progressModule from './results/BatchProgress';
import * as resultsModule from './results/BatchResults';
import * as rowModule from './results/BatchRow';
import * as exportButtonModule from './results/ExportButton';

it('re-renders only the finished row and the counter', async () => {
  const renderRow = jest.spyOn(rowModule, 'BatchRow');
  const otherComponents = [
    jest.spyOn(screenModule, 'BatchScreen'),
    jest.spyOn(resultsModule, 'BatchResults'),
    jest.spyOn(progressModule, 'BatchProgress'),
    jest.spyOn(filtersModule, 'BatchFilters'),
    jest.spyOn(exportButtonModule, 'ExportButton'),
  ];
  const countOtherRenders = () => otherComponents.map(({ mock }) => mock.calls.length);
  let sendResponse;
  const routes = {
    'https://shop.example/a': servePage('Sale'),
    'https://short.example/a': () => new Promise((resolve) => (sendResponse = resolve)),
    'https://slow.example/a': neverRespond,
  };
  await renderApp({ routes });
  await pressButton('Check many');
  await enterText('Links to check', Object.keys(routes).join('\n'));
  await pressButton('Check 3 links');
  expect(countOtherRenders()).not.toContain(0);
  jest.clearAllMocks();

  await emitEvent(() => sendResponse(redirectTo('https://shop.example/a')));

  expect(screen.getByText('2 of 3 checked')).toBeOnTheScreen();
  expect(renderRow.mock.calls.map(([{ link }]) => link.index)).toEqual([1]);
  expect(countOtherRenders()).toEqual([0, 0, 0, 0, 0]);
});
