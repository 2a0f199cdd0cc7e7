import {useTheme} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from './palette';

export function usePalette(): Palette {
  return PALETTES[useTheme().theme.mode];
}

/** Makes a style hook. Unlike Elements' `makeStyles`, it builds once per scheme, not once per component. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
