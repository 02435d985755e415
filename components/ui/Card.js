import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from './theme.js';
import { Touchable } from './Touchable.js';
import { useSurfaceStyle } from './useTheme.js';

/** `tone` is 'gold', 'green', 'red' or 'purple'. With onPress and label, the card is a button. */
export function Card({ tone, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const surfaceStyle = useSurfaceStyle(tone);
  return <Container style={[styles.card, surfaceStyle, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card, gap: 6 },
});
