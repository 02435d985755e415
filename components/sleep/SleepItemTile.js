import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_FONT_SCALES, RADII, Touchable, Typography } from '../ui/index.js';
import { AvailabilityLabel } from './AvailabilityLabel.js';
import { CoverThumbnail } from './CoverThumbnail.js';
import { formatItemHint } from './sleepLabels.js';
import { useSleepItem } from './useSleepItem.js';

export function SleepItemTile({ item }) {
  const { availability, openItem } = useSleepItem(item);
  const { hasLargeText } = useViewport();
  const isWide = item.kind === 'story' || hasLargeText;

  return (
    <Touchable
      label={item.title}
      accessibilityHint={formatItemHint(item, availability)}
      onPress={openItem}
      style={isWide ? styles.wideTile : styles.tile}
    >
      <CoverThumbnail item={item} style={styles.cover} />
      <Typography variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.heading}>
        {item.title}
      </Typography>
      <AvailabilityLabel availability={availability} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 148 },
  wideTile: { width: 204 },
  cover: { height: 116, marginBottom: 6, borderRadius: RADII.field },
});
