import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Declares a style sheet once for both light and dark, and returns the hook that reads it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
) {
  const light = StyleSheet.create(describe(lightColors));
  const dark = StyleSheet.create(describe(darkColors));
  return function useStyles(): Styles {
    return useColors() === darkColors ? dark : light;
  };
}
