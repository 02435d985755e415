import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Button, Heading, Screen, Typography } from '../ui/index.js';
import { describeImportResult } from './importLabels.js';

export function ImportResult({ writtenRowCounts, onClose }) {
  const { breed } = useSettings().settings;
  const { isCompact } = useViewport();
  const isScreenVisible = useIsScreenVisible();
  const puppySize = isCompact ? 160 : 230;
  const message = describeImportResult(writtenRowCounts);
  useAnnouncement(message);

  return (
    <Screen
      contentStyle={styles.content}
      action={<Button label="Done" onPress={() => onClose()} />}
    >
      <View>
        <Puppy isAnimated={isScreenVisible} breed={breed} pose="happy" size={puppySize} />
        <ParticleBurst radius={0.75 * puppySize} />
      </View>
      <Heading align="center">It’s all here</Heading>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 8 },
});
