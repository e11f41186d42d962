import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, spacing, useAppTheme } from '../../theme';

const TAB_NAMES = ['Summary', 'Redirects', 'Security', 'Parameters'] as const;

export type TabName = (typeof TAB_NAMES)[number];

type Props = { selectedTab: TabName; onSelect(tabName: TabName): void };

/** Each tab is as wide as its label needs, and the tabs wrap at large font sizes. */
export function TabBar({ selectedTab, onSelect }: Props) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {TAB_NAMES.map((tabName) => {
        const isSelected = tabName === selectedTab;
        return (
          <TouchableRipple
            key={tabName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tabName)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : 'transparent' }]}
          >
            <Text
              variant="titleSmall"
              style={{ color: isSelected ? colors.primary : colors.onSurfaceVariant }}
            >
              {tabName}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
  },
});
