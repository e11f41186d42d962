import { useState } from 'react';
import { useStore } from 'zustand';
import { describeLinkListError } from '../../../api/messages/batchMessages';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DeviceProfileChips } from '../../../components/DeviceProfileChips';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SecondaryText } from '../../../components/SecondaryText';
import { useStores } from '../../AppContext';
import { BatchFooter } from '../BatchFooter';
import { CurrentBatchNotice } from './CurrentBatchNotice';
import { ListInput } from './ListInput';
import { ListSummary } from './ListSummary';
import { RewriteCard } from './RewriteCard';
import { StartButton } from './StartButton';
import { useDraftLinks } from './useDraftLinks';

export function BatchDraft() {
  const { batch } = useStores();
  const draft = useStore(batch, (state) => state.draft);
  const hasReplacement = useStore(batch, (state) => state.replacementText !== null);
  const draftLinks = useDraftLinks();
  const { parsedText, list, links, uniqueUrls } = draftLinks;
  // A half-typed link is no error, so 'no_link' shows only after a paste or an attempt to start.
  const [validatedText, setValidatedText] = useState<string | null>(null);
  const validateText = () => setValidatedText(batch.getState().draft.text);
  const hasError =
    list.status === 'invalid' && (list.errorCode !== 'no_link' || parsedText === validatedText);

  return (
    <>
      <ScreenScrollView>
        <CurrentBatchNotice />
        <ListInput
          errorMessage={hasError ? describeLinkListError(list) : null}
          onPaste={validateText}
        />
        {list.status === 'valid' && (
          <ListSummary
            links={links}
            duplicates={list.duplicates}
            skippedLines={list.skippedLines}
          />
        )}
        <RewriteCard draftLinks={draftLinks} />
        <DeviceProfileChips
          selectedProfile={draft.deviceProfile}
          onSelect={(deviceProfile) => batch.getState().changeDraft({ deviceProfile })}
        />
        <SecondaryText variant="bodySmall">
          Each site sees the check, as if you had opened the link. Nothing is sent to VirusTotal.
        </SecondaryText>
      </ScreenScrollView>
      <BatchFooter>
        <StartButton urls={uniqueUrls} onInvalid={validateText} />
      </BatchFooter>
      {hasReplacement && (
        <ConfirmDialog
          title="Replace your list?"
          message="The list that you entered earlier has not been checked."
          confirmLabel="Replace"
          onConfirm={() => batch.getState().answerReplacement(true)}
          onCancel={() => batch.getState().answerReplacement(false)}
        />
      )}
    </>
  );
}
