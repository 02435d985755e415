import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from './theme.js';
import { Touchable } from './Touchable.js';
import { useColors } from './useTheme.js';

/** `tone` is 'gold', 'green', 'red' or 'purple'. With onPress and label, the card is a button. */
export function Card({ tone, style, ...containerProps }) {
  const colors = useColors();
  const Container = containerProps.onPress ? Touchable : View;
  const surfaceStyle = tone
    ? { backgroundColor: colors[`${tone}Container`] }
    : { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline };
  return <Container style={[styles.card, surfaceStyle, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card, gap: 6 },
});
