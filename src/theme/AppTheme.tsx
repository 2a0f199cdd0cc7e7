import {
  createTheme,
  ThemeProvider,
  type CreateThemeOptions,
} from '@rneui/themed';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  CARD_PADDING,
  FONT,
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  SHADOW,
  TEXT_SIZE,
  TOUCH,
  TOUCH_LARGE,
} from './metrics';
import {PALETTES, type Scheme} from './palette';

function elementsTheme(mode: Scheme): CreateThemeOptions {
  const colors = PALETTES[mode];
  const elementsColors = {
    primary: colors.primary,
    background: colors.card,
    divider: colors.border,
    error: colors.danger,
  };
  const noElementsShadow = {elevation: 0, shadowColor: 'transparent'};
  return createTheme({
    mode,
    lightColors: elementsColors,
    darkColors: elementsColors,
    components: {
      Button: {radius: RADIUS},
      Card: {
        containerStyle: {
          ...noElementsShadow,
          margin: 0,
          marginBottom: 0,
          padding: CARD_PADDING,
          borderWidth: 0,
          borderRadius: RADIUS,
          backgroundColor: colors.card,
          boxShadow: SHADOW.card,
        },
        wrapperStyle: {gap: 10},
      },
      ListItem: {
        pad: GUTTER,
        containerStyle: {
          minHeight: TOUCH_LARGE,
          paddingVertical: 9,
          paddingHorizontal: 0,
          backgroundColor: 'transparent',
        },
      },
      ListItemContent: {style: {alignItems: 'stretch'}},
      Input: {
        renderErrorMessage: false,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        placeholderTextColor: colors.secondary,
        containerStyle: {paddingHorizontal: 0},
        inputContainerStyle: {
          borderWidth: 1,
          borderRadius: 10,
          borderColor: colors.border,
          backgroundColor: colors.background,
        },
        inputStyle: {
          minWidth: 0,
          minHeight: TOUCH,
          paddingHorizontal: GUTTER,
          paddingVertical: 10,
          borderRadius: 10,
          color: colors.text,
          fontFamily: FONT.regular,
          fontSize: TEXT_SIZE.large,
          includeFontPadding: false,
        },
        errorStyle: {
          marginHorizontal: 0,
          marginBottom: 0,
          fontFamily: FONT.regular,
          fontSize: TEXT_SIZE.small,
        },
      },
      Overlay: {
        backdropStyle: {backgroundColor: colors.scrim},
        overlayStyle: {
          ...noElementsShadow,
          width: '92%',
          maxWidth: 480,
          maxHeight: '86%',
          padding: 0,
          borderRadius: 18,
          backgroundColor: colors.card,
        },
      },
    },
  });
}

/** Follows the system's light or dark setting. */
export function AppTheme({children}: PropsWithChildren): ReactElement {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => elementsTheme(mode), [mode]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}
