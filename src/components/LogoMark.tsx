import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../theme';

/** A loupe over a redirect arrow. */
export function LogoMark({ size }: { size: number }) {
  const { colors } = useAppTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      stroke={colors.primary}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={21} cy={21} r={15} strokeWidth={4} />
      <Path d="M32 32 L42 42" strokeWidth={5.5} />
      <Path d="M13.5 27 V24.5 a5 5 0 0 1 5 -5 H27.5 M23.5 15 L28 19.5 L23.5 24" strokeWidth={3.2} />
    </Svg>
  );
}
