import { fireEvent, screen } from '@testing-library/react-native';
import { openEditor } from '../../../test/editorActions';
import { emitEvent, pressButton } from '../../../test/renderApp';

const FOOTER_HEIGHT = 120;

async function openEditorWithFooter() {
  await openEditor('https://shop.example/sale');
  const footerButton = screen.getByRole('button', { name: 'Copy' });
  const layoutEvent = { nativeEvent: { layout: { height: FOOTER_HEIGHT } } };
  await emitEvent(() => fireEvent(footerButton, 'layout', layoutEvent));
}

describe('Snackbars', () => {
  it("stay above the focused screen's footer", async () => {
    await openEditorWithFooter();
    expect(screen.getByTestId('snackbars')).toHaveStyle({ bottom: FOOTER_HEIGHT });
  });

  it('ignore the footer of a covered screen', async () => {
    await openEditorWithFooter();
    await pressButton('Analyze');
    expect(screen.getByTestId('snackbars')).toHaveStyle({ bottom: 0 });
  });
});
