import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';
import { assessUrl } from '../../api/security/assessment';
import { formatCount } from '../../api/text/formatCount';
import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { RiskBadge } from '../../components/RiskBadge';
import { SecondaryText } from '../../components/SecondaryText';
import { UrlText } from '../../components/UrlText';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme } from '../../theme';
import { useStores } from '../AppContext';
import { useAppNavigation } from '../navigation';

function LinkOption({ url, onPress }: { url: string; onPress(): void }) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      onPress={onPress}
      borderless
      style={[styles.option, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.optionContent}>
        <UrlText url={url} variant="excerpt" />
        <RiskBadge riskLevel={assessUrl(url).riskLevel} />
      </View>
    </TouchableRipple>
  );
}

/** `analysisId` is null if the chosen link waits in the field. */
type Props = { onChoose(analysisId: string | null): void };

export function LinkChoiceDialog({ onChoose }: Props) {
  const { linkChoice, receiveUrl, dismissLinkChoice } = useStore(useStores().linkInput);
  const navigation = useAppNavigation();
  if (linkChoice === null) {
    return null;
  }
  const { urls, isAmbiguous, hasTooLongUrl, text, source } = linkChoice;

  function checkAll() {
    dismissLinkChoice();
    navigation.navigate('Batch', { text });
  }

  return (
    <AppDialog
      title="Choose a link"
      onDismiss={dismissLinkChoice}
      actions={<Button label="Cancel" onPress={dismissLinkChoice} />}
    >
      {isAmbiguous ? (
        <SecondaryText>
          This text has a space, so the link could end in more than one place.
        </SecondaryText>
      ) : (
        <>
          <SecondaryText>This text has {formatCount(urls.length, 'link')}.</SecondaryText>
          <Button label="Check all" icon="format-list-checks" variant="tonal" onPress={checkAll} />
        </>
      )}
      {hasTooLongUrl && (
        <Notice
          tone="caution"
          message="It also has a link of over 4,096 characters, which is too long to check."
        />
      )}
      <PagedList
        items={urls}
        renderItem={(url) => (
          <LinkOption key={url} url={url} onPress={() => onChoose(receiveUrl(url, source))} />
        )}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: radius.control },
  // Selectable text would take the press on Android.
  optionContent: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'none',
  },
});
