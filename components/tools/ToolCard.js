import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Card, Typography } from '../ui/index.js';

// Below this width, half a row would wrap the longest title.
const FULL_TITLE_MINIMUM_WIDTH = 390;

/** Half a row, with the artwork on top. With isFullWidth, the artwork is at the right. */
export function ToolCard({ title, subtitle, tone, artwork, isFullWidth, onPress }) {
  const { width } = useViewport();
  const hasSmallTitle = !isFullWidth && width < FULL_TITLE_MINIMUM_WIDTH;
  return (
    <Card
      tone={tone}
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, isFullWidth ? styles.fullWidthCard : styles.fill]}
    >
      {artwork}
      <View style={isFullWidth && styles.fill}>
        <Typography variant="cardTitle" style={hasSmallTitle && styles.smallTitle}>
          {title}
        </Typography>
        <Typography variant="secondary">{subtitle}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: 16, paddingLeft: 16, paddingRight: 10 },
  fullWidthCard: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 8,
    paddingTop: 10,
    paddingBottom: 10,
  },
  fill: { flex: 1 },
  smallTitle: { fontSize: 16 },
});
