import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../../theme';
import { useSnackbarOffset } from '../hooks/useSnackbarOffset';

/** Keeps the main action in view below a list of any length. */
export function BatchFooter({ children }: { children: ReactNode }) {
  const borderColor = useAppTheme().colors.outlineVariant;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const handleLayout = useSnackbarOffset();
  return (
    <View onLayout={handleLayout} style={[styles.footer, { borderColor, paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
