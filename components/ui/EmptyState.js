import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Button } from './Button.js';
import { Heading, Typography } from './Typography.js';

/** Artwork, a sentence and the next action. `artwork` defaults to the user's sleeping puppy. */
export function EmptyState({ artwork, title, message, actionLabel, onAction, style }) {
  const { breed } = useSettings().settings;
  const { isCompact } = useViewport();
  return (
    <View style={[styles.container, style]}>
      {artwork ?? <Puppy breed={breed} pose="sleeping" size={isCompact ? 130 : 170} />}
      <Heading variant="section" align="center">
        {title}
      </Heading>
      <Typography variant="secondary" align="center" style={styles.message}>
        {message}
      </Typography>
      {actionLabel && (
        <Button
          isSmall
          variant="tonal"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  message: { maxWidth: 300 },
  action: { marginTop: 8 },
});
