import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { UrlText } from '../../../components/UrlText';
import { spacing } from '../../../theme';

// A longer URL would push the buttons below it off the screen.
const MAX_EXPANDED_LENGTH = 320;

export function LabelledUrl({ label, url }: { label: string; url: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = url.length > MAX_EXPANDED_LENGTH && !isExpanded;
  return (
    <View>
      <SecondaryText variant="labelMedium">{label}</SecondaryText>
      <UrlText url={url} variant={isCollapsed ? 'excerpt' : 'full'} />
      {isCollapsed && (
        <Button
          label="Show the whole address"
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginStart: -spacing.sm },
});
