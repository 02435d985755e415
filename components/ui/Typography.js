import { StyleSheet, Text } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_FONT_SCALES, TEXT_STYLES } from './theme.js';
import { useColors } from './useTheme.js';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'overline'];
const MAXIMUM_SCALES_BY_VARIANT = {
  display: MAXIMUM_FONT_SCALES.heading,
  title: MAXIMUM_FONT_SCALES.heading,
  section: MAXIMUM_FONT_SCALES.section,
  cardTitle: MAXIMUM_FONT_SCALES.cardTitle,
};

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a color token. */
export function Typography({ variant = 'body', color, align, style, ...textProps }) {
  const colors = useColors();
  const { isNarrow } = useViewport();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';

  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_SCALES_BY_VARIANT[variant] ?? MAXIMUM_FONT_SCALES.text}
      style={[
        styles[variant],
        isNarrow && narrowStyles[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Heading({ variant = 'title', ...typographyProps }) {
  return <Typography role="heading" variant={variant} {...typographyProps} />;
}

const styles = StyleSheet.create(TEXT_STYLES);

const narrowStyles = StyleSheet.create({
  display: { fontSize: 34, lineHeight: 41 },
  title: { fontSize: 25, lineHeight: 31 },
  section: { fontSize: 19, lineHeight: 25 },
});
