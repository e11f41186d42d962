import { useServices } from '../AppContext';
import { useShowMessage } from './useShowMessage';

export function useOpenInBrowser() {
  const { appLauncher } = useServices();
  const showMessage = useShowMessage();
  return (url: string) =>
    appLauncher.openInBrowser(url).catch(() => showMessage("Couldn't open a browser"));
}
