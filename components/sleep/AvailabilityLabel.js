import { StyleSheet, View } from 'react-native';
import { Icon, MAXIMUM_FONT_SCALES, RADII, Skeleton, Typography } from '../ui/index.js';
import { AVAILABILITY_LABELS } from './sleepLabels.js';

const ICON_NAMES = {
  locked: 'lock',
  notDownloaded: 'cloud',
  downloading: 'arrow-down',
  downloaded: 'check-circle',
  unavailable: 'cloud-off',
};

export function AvailabilityLabel({ availability }) {
  if (availability === 'loading') {
    return <Skeleton height={12} radius={RADII.pill} style={styles.skeleton} />;
  }
  const iconName = ICON_NAMES[availability];
  const color = availability === 'downloaded' ? 'green' : 'textSecondary';
  return (
    <View style={styles.row}>
      {iconName && <Icon name={iconName} size={13} color={color} />}
      <Typography
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={styles.label}
      >
        {AVAILABILITY_LABELS[availability]}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 72, marginVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
