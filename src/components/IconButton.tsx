import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, isHighlighted, isDisabled, style }: Props) {
  const { colors } = useAppTheme();
  const enabledColor = isHighlighted ? colors.primary : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      borderless
      style={[styles.button, style]}
    >
      <Icon name={icon} size={22} color={isDisabled ? colors.onSurfaceDisabled : enabledColor} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
