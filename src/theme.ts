import { Platform } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import type { ColorScheme } from './api/services';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { badge: 8, control: 12, card: 16 } as const;
export const MIN_TARGET_SIZE = 48;
/** Headings are large already. At a higher scale they would break inside a word. */
export const MAX_HEADING_FONT_SCALE = 1.4;
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export type Tone = 'success' | 'caution' | 'danger' | 'accent' | 'neutral';

export type AppTheme = MD3Theme & {
  tones: Record<Tone, { foreground: string; background: string }>;
};

function createElevationColors(color: string): MD3Theme['colors']['elevation'] {
  return {
    level0: 'transparent',
    level1: color,
    level2: color,
    level3: color,
    level4: color,
    level5: color,
  };
}

const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#0B6E6E',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D7EEED',
    onPrimaryContainer: '#064C4C',
    secondary: '#4A5858',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#D7EEED',
    onSecondaryContainer: '#064C4C',
    background: '#F5F7F7',
    onBackground: '#151D1D',
    surface: '#FFFFFF',
    onSurface: '#151D1D',
    surfaceVariant: '#E9EEEE',
    onSurfaceVariant: '#4A5858',
    surfaceDisabled: '#151D1D14',
    onSurfaceDisabled: '#151D1D70',
    outline: '#748382',
    outlineVariant: '#D8E0E0',
    error: '#A81F18',
    onError: '#FFFFFF',
    inverseSurface: '#263030',
    inverseOnSurface: '#EEF3F2',
    inversePrimary: '#5FD4D0',
    backdrop: '#0F141480',
    elevation: createElevationColors('#FFFFFF'),
  },
  tones: {
    success: { foreground: '#17622F', background: '#DFF3E3' },
    caution: { foreground: '#744800', background: '#FFEFCF' },
    danger: { foreground: '#A81F18', background: '#FDE5E2' },
    accent: { foreground: '#064C4C', background: '#D7EEED' },
    neutral: { foreground: '#3E4B4B', background: '#E9EEEE' },
  },
};

const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#5FD4D0',
    onPrimary: '#003534',
    primaryContainer: '#153C3B',
    onPrimaryContainer: '#A5EFEB',
    secondary: '#A9B8B7',
    onSecondary: '#0F1414',
    secondaryContainer: '#153C3B',
    onSecondaryContainer: '#A5EFEB',
    background: '#0F1414',
    onBackground: '#E2EAE9',
    surface: '#182020',
    onSurface: '#E2EAE9',
    surfaceVariant: '#263030',
    onSurfaceVariant: '#A9B8B7',
    surfaceDisabled: '#E2EAE91A',
    onSurfaceDisabled: '#E2EAE970',
    outline: '#7C8C8B',
    outlineVariant: '#2F3B3B',
    error: '#FFB2A9',
    onError: '#5C0F0B',
    inverseSurface: '#E2EAE9',
    inverseOnSurface: '#1B2424',
    inversePrimary: '#0A6464',
    backdrop: '#000000A6',
    elevation: createElevationColors('#1F2929'),
  },
  tones: {
    success: { foreground: '#8BDBA0', background: '#15301D' },
    caution: { foreground: '#F6C76B', background: '#382A0C' },
    danger: { foreground: '#FFB2A9', background: '#451815' },
    accent: { foreground: '#A5EFEB', background: '#153C3B' },
    neutral: { foreground: '#C3CFCE', background: '#263030' },
  },
};

export const themes: Record<ColorScheme, AppTheme> = { light: lightTheme, dark: darkTheme };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
