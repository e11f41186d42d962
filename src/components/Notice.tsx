import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, spacing, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS } from './toneIcons';
import { WrapRow } from './WrapRow';

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
  /** Text buttons below the content. */
  actions?: ReactNode;
  onDismiss?(): void;
};

/** A tinted message inside a screen. */
export function Notice({ tone, icon, title, message, children, actions, onDismiss }: Props) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text role="heading" variant="titleSmall" style={[styles.title, { color: foreground }]}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="bodyMedium">{message}</Text>}
        {children}
        {actions && <WrapRow style={styles.actions}>{actions}</WrapRow>}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" onPress={onDismiss} style={styles.dismissButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: spacing.xs },
  title: { fontWeight: '700' },
  actions: { marginStart: -spacing.sm, marginBottom: -spacing.sm, rowGap: 0 },
  dismissButton: { margin: -spacing.md, marginStart: -spacing.sm, alignSelf: 'center' },
});
