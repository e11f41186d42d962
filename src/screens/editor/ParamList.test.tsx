import { screen } from '@testing-library/react-native';
import { addParam, getPreview, openEditor } from '../../../test/editorActions';
import { enterText, pressElement } from '../../../test/renderApp';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { LivePreview } from './LivePreview';

// Each mock calls the real component and counts its renders.
jest.mock('../../components/Button', () => ({
  Button: jest.fn(jest.requireActual('../../components/Button').Button),
}));
jest.mock('../../components/TextField', () => ({
  TextField: jest.fn(jest.requireActual('../../components/TextField').TextField),
}));
jest.mock('./LivePreview', () => ({
  LivePreview: jest.fn(jest.requireActual('./LivePreview').LivePreview),
}));

const LONG_URL = `https://a.io/?${Array.from({ length: 200 }, (_, index) => `k${index}=v`).join('&')}`;

const getRowCount = () => screen.getAllByLabelText(/^Key \d+$/).length;

async function showAllRows() {
  while (getRowCount() < 200) {
    await pressElement(screen.getByText(/^Show more/));
  }
}

describe('a link with 200 parameters', () => {
  it('renders only one row and the preview for a keystroke', async () => {
    await openEditor(LONG_URL);
    await showAllRows();
    await enterText('Value of k150', 'va');
    jest.clearAllMocks();

    await enterText('Value of k150', 'val');

    expect(TextField.mock.calls.map(([props]) => props.label)).toEqual([
      'Key 151',
      'Value of k150',
    ]);
    expect(LivePreview).toHaveBeenCalledTimes(1);
    expect(Button).not.toHaveBeenCalled();
  });

  it('shows an added row without the hidden rows before it', async () => {
    await openEditor(LONG_URL);
    await addParam('last', '1');
    expect(getRowCount()).toBe(26);
    expect(getPreview()).toHaveTextContent(`${LONG_URL}&last=1`);
  });
});

describe('a link with as many parameters as 4,096 characters allow', () => {
  it('mounts only the first 25 rows', async () => {
    await openEditor('https://a.io/?'.padEnd(4096, 'a&'));
    expect(getRowCount()).toBe(25);
  });
});
