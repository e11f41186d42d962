import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { MIN_TARGET_SIZE, spacing, useAppTheme } from '../../../theme';

type Props<Item> = {
  icon: IconName;
  title: string;
  items: Item[];
  renderItem(item: Item): ReactNode;
};

/** A row that expands to its items. It renders nothing if there are none. */
export function ExpandableList<Item>({ icon, title, items, renderItem }: Props<Item>) {
  const color = useAppTheme().colors.onSurfaceVariant;
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.header}>
          <Icon name={icon} color={color} />
          <Text variant="titleSmall" style={styles.title}>
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={color} />
        </View>
      </TouchableRipple>
      {isExpanded && (
        <View style={styles.items}>
          <PagedList
            items={items}
            renderItem={(item, index) => <View key={index}>{renderItem(item)}</View>}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  items: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
