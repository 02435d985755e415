import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Card, Notice, RADII, SIZES, Typography } from '../ui/index.js';
import { AvailabilityLabel } from './AvailabilityLabel.js';
import { CoverThumbnail } from './CoverThumbnail.js';
import { DownloadButton } from './DownloadButton.js';
import { formatItemHint } from './sleepLabels.js';
import { useSleepItem } from './useSleepItem.js';

export function SleepItemCard({ item }) {
  const { availability, mediaFile, openItem } = useSleepItem(item);
  const { isNarrow, hasLargeText } = useViewport();
  const squareSize = isNarrow ? 76 : 108;
  const coverSize = hasLargeText ? { height: 150 } : { width: squareSize, height: squareSize };

  return (
    <>
      <View>
        <Card
          label={item.title}
          accessibilityHint={formatItemHint(item, availability)}
          onPress={openItem}
          style={[styles.card, !hasLargeText && styles.horizontalCard]}
        >
          <CoverThumbnail item={item} style={[styles.cover, coverSize]} />
          <View style={styles.text}>
            <Typography variant="cardTitle">{item.title}</Typography>
            <Typography variant="secondary">{item.description}</Typography>
            <View style={styles.footer}>
              <AvailabilityLabel availability={availability} />
            </View>
          </View>
        </Card>
        {/* A screen reader cannot focus a button that is nested in another. */}
        <View style={styles.download}>
          <DownloadButton item={item} availability={availability} mediaFile={mediaFile} />
        </View>
      </View>
      {mediaFile.hasRemoveError && (
        <Notice tone="red" message="The download wasn’t removed. Please try again." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 10 },
  horizontalCard: { flexDirection: 'row' },
  cover: { borderRadius: RADII.tile },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, paddingTop: 3, paddingRight: 4 },
  footer: { marginTop: 'auto', paddingVertical: 5, paddingRight: SIZES.touchTarget - 14 },
  download: { position: 'absolute', right: 4, bottom: 4 },
});
