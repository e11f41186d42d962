import { Text, type TextProps } from 'react-native-paper';
import { useAppTheme } from '../theme';

export function SecondaryText({ variant = 'bodyMedium', style, ...textProps }: TextProps<never>) {
  const { colors } = useAppTheme();
  return (
    <Text {...textProps} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />
  );
}
