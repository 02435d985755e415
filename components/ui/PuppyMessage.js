import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Heading, Typography } from './Typography.js';
import { useArtworkHeight } from './useArtworkHeight.js';
import { useHasArtworkSpace } from './useHasArtworkSpace.js';

/** The puppy above a centered heading. With isSpacious, she is larger. */
export function PuppyMessage({ pose = 'idle', overline, title, message, isSpacious = false }) {
  const { breed } = useSettings().settings;
  const { isCompact, isNarrow } = useViewport();
  const hasArtworkSpace = useHasArtworkSpace();
  const baseSize = useArtworkHeight({ reservedHeight: 510, minimumHeight: 92, maximumHeight: 190 });
  const size = baseSize + (isSpacious ? 50 : 0);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {hasArtworkSpace && <Puppy isAnimated breed={breed} pose={pose} size={size} />}
      {overline && (
        <Typography variant="overline" align="center">
          {overline}
        </Typography>
      )}
      <Heading align="center" style={isNarrow ? styles.narrowTitle : styles.title}>
        {title}
      </Heading>
      {message && (
        <Typography variant={isCompact ? 'body' : 'reading'} color="textSecondary" align="center">
          {message}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  compactContainer: { gap: 4 },
  // These widths break the outcome question into two even lines.
  title: { maxWidth: 314 },
  narrowTitle: { maxWidth: 262 },
});
