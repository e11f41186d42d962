import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; color: string; size?: number };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, color, size = 20 }: Props) {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
