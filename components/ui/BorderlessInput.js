import { StyleSheet, TextInput } from 'react-native';
import { MAXIMUM_FONT_SCALES } from './theme.js';
import { useColors, useIsDarkScheme } from './useTheme.js';

/** A TextInput in the colors of the theme. Its parent draws the frame and the focus state. */
export function BorderlessInput({ style, ...inputProps }) {
  const colors = useColors();
  const isDarkScheme = useIsDarkScheme();
  return (
    <TextInput
      keyboardAppearance={isDarkScheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.text}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.green}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 } });
