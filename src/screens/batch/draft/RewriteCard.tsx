import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { listRewriteNotes } from '../../../api/messages/batchMessages';
import { formatCount } from '../../../api/text/formatCount';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SecondaryText } from '../../../components/SecondaryText';
import { SwitchRow } from '../../../components/SwitchRow';
import { WrapRow } from '../../../components/WrapRow';
import { spacing } from '../../../theme';
import { useStores } from '../../AppContext';
import { useClipboard } from '../../hooks/useClipboard';
import { PresetChips } from './PresetChips';
import type { DraftLinks } from './useDraftLinks';

type Props = { draftLinks: DraftLinks };

function RewriteResult({ draftLinks: { links, uniqueUrls, isRewritten } }: Props) {
  const { copyText } = useClipboard();
  const changedCount = links.filter(({ status }) => status === 'changed').length;

  function copyList() {
    copyText(links.map(({ url }) => url).join('\n'), `${formatCount(links.length, 'link')} copied`);
  }

  return (
    <>
      {listRewriteNotes(links, uniqueUrls.length).map((note) => (
        <Notice key={note} tone="accent" message={note} />
      ))}
      <Divider />
      <WrapRow style={styles.copyRow}>
        <SecondaryText>
          {isRewritten ? `${formatCount(changedCount, 'link')} changed` : 'No changes'}
        </SecondaryText>
        <Button label="Copy list" icon="content-copy" onPress={copyList} />
      </WrapRow>
    </>
  );
}

export function RewriteCard({ draftLinks }: Props) {
  const { batch } = useStores();
  const shouldRemoveTrackers = useStore(batch, (state) => state.draft.shouldRemoveTrackers);
  return (
    <Card>
      <SwitchRow
        label="Remove trackers"
        description="From every link, old campaign tags included."
        isOn={shouldRemoveTrackers}
        onChange={(isOn) => batch.getState().changeDraft({ shouldRemoveTrackers: isOn })}
      />
      <PresetChips />
      {draftLinks.links.length > 0 && <RewriteResult draftLinks={draftLinks} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  copyRow: { justifyContent: 'space-between', marginVertical: -spacing.sm, marginEnd: -spacing.sm },
});
