import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { MAXIMUM_FONT_SCALES, RADII } from './theme.js';
import { Typography } from './Typography.js';
import { useSurfaceStyle } from './useTheme.js';

/** A non-interactive pill. `leading` is artwork shown instead of `icon`. */
export function Badge({ label, icon, leading, tone, style }) {
  const surfaceStyle = useSurfaceStyle(tone);
  return (
    <View style={[styles.badge, surfaceStyle, style]}>
      {icon ? <Icon name={icon} size={15} color={tone} /> : leading}
      <Typography
        variant="secondaryStrong"
        color={tone}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
