import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  KEYSTORE_ERROR_MESSAGES,
  MALFORMED_KEY_MESSAGE,
  SCANNER_ERROR_MESSAGES,
} from '../../api/messages/securityMessages';
import { parseApiKey } from '../../api/security/parseApiKey';
import type { ApiKeyTestResult } from '../../api/stores/apiKeyStore';
import type { Tone } from '../../theme';
import { useStores } from '../AppContext';
import { useShowMessage } from '../hooks/useShowMessage';

type Feedback =
  | { status: 'none' | 'testing' | 'malformed' }
  | { status: 'notice'; notice: { tone: Tone; title: string; message?: string } };

function createWarning(message: { title: string; message: string }): Feedback {
  return { status: 'notice', notice: { tone: 'caution', ...message } };
}

function describeTestResult(result: ApiKeyTestResult, isUnsaved: boolean): Feedback {
  const message = isUnsaved ? 'Tap Save to keep it.' : undefined;
  return result === 'accepted'
    ? { status: 'notice', notice: { tone: 'success', title: 'The key works', message } }
    : createWarning(SCANNER_ERROR_MESSAGES[result]);
}

export function useApiKeyForm() {
  const { readApiKey, saveApiKey, removeApiKey, verifyApiKey } = useStores().apiKey.getState();
  const showMessage = useShowMessage();
  const [text, setText] = useState('');
  const [feedback, setFeedback] = useState<Feedback>({ status: 'none' });
  // Counts changes of the key, so that the result of a test is not shown for another key.
  const revisionRef = useRef(0);
  const hasText = text.trim() !== '';

  function changeText(nextText: string) {
    revisionRef.current += 1;
    setText(nextText);
    setFeedback({ status: 'none' });
  }

  function validateText(): string | null {
    const apiKey = parseApiKey(text);
    setFeedback({ status: apiKey === null ? 'malformed' : 'none' });
    return apiKey;
  }

  async function saveKey() {
    const apiKey = hasText ? validateText() : null;
    if (apiKey === null) {
      return;
    }
    Keyboard.dismiss();
    if (await saveApiKey(apiKey)) {
      changeText('');
      showMessage('API key saved');
    } else {
      setFeedback(createWarning(KEYSTORE_ERROR_MESSAGES.save));
    }
  }

  /** Tests the key in the field, or the saved key if the field is empty. */
  async function testKey() {
    const revision = revisionRef.current;
    const apiKey = hasText ? validateText() : await readApiKey();
    if (apiKey === null) {
      return;
    }
    Keyboard.dismiss();
    setFeedback({ status: 'testing' });
    const result = await verifyApiKey(apiKey);
    if (revision === revisionRef.current) {
      setFeedback(describeTestResult(result, hasText));
    }
  }

  async function removeKey() {
    if (await removeApiKey()) {
      changeText(text);
      showMessage('API key removed');
    } else {
      setFeedback(createWarning(KEYSTORE_ERROR_MESSAGES.remove));
    }
  }

  return {
    text,
    hasText,
    isTesting: feedback.status === 'testing',
    errorMessage: feedback.status === 'malformed' ? MALFORMED_KEY_MESSAGE : null,
    notice: feedback.status === 'notice' ? feedback.notice : null,
    changeText,
    saveKey,
    testKey,
    removeKey,
  };
}
