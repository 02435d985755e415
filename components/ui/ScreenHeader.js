import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.js';
import { MAXIMUM_FONT_SCALES, SIZES, SPACING } from './theme.js';
import { Heading, Typography } from './Typography.js';

/** onBack or onClose adds the leading button. `children` fills the middle instead of `title`. */
export function ScreenHeader({ title, subtitle, onBack, onClose, trailing, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={() => onBack()} />}
        {onClose && <IconButton icon="x" label="Close" onPress={() => onClose()} />}
        <View style={styles.middle}>
          {title ? (
            <Heading maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>{title}</Heading>
          ) : (
            children
          )}
        </View>
        {trailing}
      </View>
      {subtitle && (
        <Typography color="textSecondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {subtitle}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingTop: 10, paddingBottom: 12 },
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
  middle: { flex: 1 },
});
