import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.link,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    surface: colors.surface,
    surfaceVariant: colors.tint,
    onSurface: colors.text,
    backdrop: colors.backdrop,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
};
