import { MD3DarkTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { colors } from './colors';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.ground,
    background: colors.well,
    onBackground: colors.text,
    surface: colors.panel,
    surfaceVariant: colors.panel,
    surfaceDisabled: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
  },
};
