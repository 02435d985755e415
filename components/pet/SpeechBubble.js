import { StyleSheet, View } from 'react-native';
import { FadeIn, MAXIMUM_FONT_SCALES, SHADOWS, Typography, useStyles } from '../ui/index.js';

export function SpeechBubble({ text, style }) {
  const styles = useStyles(createStyles);
  return (
    <FadeIn style={[styles.container, style]}>
      <View style={styles.bubble}>
        <Typography
          variant="secondaryStrong"
          align="center"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        >
          {text}
        </Typography>
      </View>
      <View style={styles.pointer} />
    </FadeIn>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { alignItems: 'center', pointerEvents: 'none' },
    bubble: {
      maxWidth: 280,
      paddingHorizontal: 15,
      paddingVertical: 9,
      borderRadius: 19,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.raised,
    },
    pointer: {
      width: 12,
      height: 12,
      marginTop: -7,
      borderRadius: 2,
      backgroundColor: colors.surface,
      transform: [{ rotate: '45deg' }],
    },
  });
