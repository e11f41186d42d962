import { useServices } from '../AppContext';
import { useShowMessage } from './useShowMessage';

export function useShareText() {
  const { shareSheet } = useServices();
  const showMessage = useShowMessage();
  return (text: string) =>
    shareSheet.shareText(text).catch(() => showMessage("Couldn't open the share sheet"));
}
