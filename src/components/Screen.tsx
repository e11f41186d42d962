import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADING_FONT_SCALE, spacing, useAppTheme } from '../theme';
import { IconButton } from './IconButton';
import { LogoMark } from './LogoMark';

type Props = {
  title: string;
  /** Absent on the root screen, which shows the logo in place of the back button. */
  onBack?(): void;
  /** Icon buttons at the end of the app bar. */
  actions?: ReactNode;
  children: ReactNode;
};

const BACK_ICON = Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left';

/** The app bar and the top and side safe areas. The content handles the bottom safe area. */
export function Screen({ title, onBack, actions, children }: Props) {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}>
      <View style={styles.appBar}>
        {onBack ? (
          <IconButton icon={BACK_ICON} label="Back" onPress={onBack} />
        ) : (
          <View style={styles.logo}>
            <LogoMark size={30} />
          </View>
        )}
        <Text
          role="heading"
          variant="titleLarge"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  appBar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  logo: { marginStart: spacing.md, marginEnd: spacing.xs },
  title: { flex: 1, marginStart: spacing.xs, fontWeight: '600' },
});
