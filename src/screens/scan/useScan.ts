import { useRef, useState } from 'react';
import { parseLinkInput } from '../../api/url/parseLinkInput';
import { useServices, useStores } from '../AppContext';
import { useAppNavigation } from '../navigation';

type ScanProblem =
  | { code: 'not_a_link'; text: string }
  | { code: 'no_code_in_picture' }
  | { code: 'picture_unreadable' };

export function useScan() {
  const { qrScanner } = useServices();
  const { linkInput } = useStores();
  const navigation = useAppNavigation();
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  const [isReadingPicture, setIsReadingPicture] = useState(false);
  // The camera reports a code on every frame, sooner than a state update could stop it.
  const hasAcceptedLinkRef = useRef(false);

  function handleCodes(texts: string[]) {
    if (hasAcceptedLinkRef.current) {
      return;
    }
    const linkTexts = texts.filter((text) => parseLinkInput(text).status === 'valid');
    if (linkTexts.length === 0) {
      setProblem({ code: 'not_a_link', text: texts.join('\n') });
      return;
    }
    hasAcceptedLinkRef.current = true;
    const analysisId = linkInput.getState().receiveText(linkTexts.join('\n'), 'scan');
    if (analysisId === null) {
      navigation.popTo('Home');
    } else {
      navigation.replace('Result', { analysisId });
    }
  }

  async function scanPicture() {
    setProblem(null);
    setIsReadingPicture(true);
    const result = await qrScanner.scanPicture().catch(() => null);
    setIsReadingPicture(false);
    if (result === null) {
      setProblem({ code: 'picture_unreadable' });
    } else if (result.status === 'not_found') {
      setProblem({ code: 'no_code_in_picture' });
    } else if (result.status === 'found') {
      handleCodes(result.texts);
    }
  }

  return {
    problem,
    isReadingPicture,
    scanPicture,
    handleCameraCode: (text: string) => handleCodes([text]),
    dismissProblem: () => setProblem(null),
  };
}
