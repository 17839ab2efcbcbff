import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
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

// Paper's Babel plugin has no mapping for MD3LightTheme, whose import would bundle every component.
export const paperTheme: MD3Theme = {
  ...PaperDefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...PaperDefaultTheme.colors,
    primary: colors.primary,
    surface: colors.surface,
    surfaceVariant: colors.tint,
    onSurface: colors.text,
    backdrop: colors.backdrop,
    elevation: {
      ...PaperDefaultTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
};
