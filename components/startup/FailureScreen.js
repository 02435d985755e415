import { StyleSheet } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Button, Heading, Screen, Typography } from '../ui/index.js';

/** Needs neither the database nor the navigator. */
export function FailureScreen({ title, message, onRetry }) {
  const { breed } = useSettings().settings;
  const { isCompact } = useViewport();
  return (
    <Screen contentStyle={styles.content} action={<Button label="Try again" onPress={onRetry} />}>
      <Puppy breed={breed} size={isCompact ? 140 : 210} />
      <Heading align="center">{title}</Heading>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
