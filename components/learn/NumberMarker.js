import { StyleSheet, View } from 'react-native';
import { Icon, MAXIMUM_FONT_SCALES, RADII, Typography, useStyles } from '../ui/index.js';

/** The number of a lesson or a step. With isDone, a check mark replaces it. */
export function NumberMarker({ number, isDone = false }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.marker, isDone && styles.doneMarker]}>
      {isDone ? (
        <Icon name="check" size={16} color="onPrimary" />
      ) : (
        <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
          {number}
        </Typography>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    marker: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    doneMarker: { backgroundColor: colors.green },
  });
