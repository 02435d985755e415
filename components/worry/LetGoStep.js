import { Animated, StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { LeafOnStream } from '../illustrations/tools/LeafOnStream.js';
import { FadeIn, SPACING, Typography } from '../ui/index.js';
import { useLetGoBreathing } from './useLetGoBreathing.js';

export function LetGoStep({ form }) {
  const { width, isCompact } = useViewport();
  const { title, caption, breathValue, driftValue } = useLetGoBreathing();
  const worryOpacity = driftValue.interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 1, 0] });

  return (
    <>
      <Animated.View style={{ opacity: worryOpacity }}>
        <Typography color="textSecondary" numberOfLines={3}>
          {`“${form.values.text.trim()}”`}
        </Typography>
      </Animated.View>
      <LeafOnStream
        width={width - 2 * SPACING.screen}
        height={isCompact ? 190 : 300}
        breathValue={breathValue}
        driftValue={driftValue}
      />
      <FadeIn key={caption} style={styles.instruction}>
        <Typography variant={isCompact ? 'section' : 'title'} align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {caption}
        </Typography>
      </FadeIn>
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { flexGrow: 1, justifyContent: 'center', gap: 4 },
});
