import { StyleSheet, View } from 'react-native';
import { MAXIMUM_FONT_SCALES, RADII, SIZES } from './theme.js';
import { Touchable } from './Touchable.js';
import { Typography } from './Typography.js';
import { useStyles } from './useTheme.js';

/** A radio group in one row. `options` is an array of { value, label }. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Typography
              variant="secondaryStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flexGrow: 1,
      minHeight: SIZES.touchTarget,
      minWidth: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: RADII.pill,
    },
    selectedSegment: { backgroundColor: colors.surfaceSelected },
  });
