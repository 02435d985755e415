import { StyleSheet } from 'react-native';
import { Badge, Button } from '../../ui/index.js';

const RESUME_LABELS_BY_STATE = { paused: 'Resume voice', failed: 'Try the voice again' };

/** Renders nothing unless the voice was paused from outside the app, is waiting or has failed. */
export function VoiceStatus({ voice }) {
  if (voice.voiceState === 'waiting') {
    return <Badge icon="phone" label="Voice returns after your call" style={styles.centered} />;
  }
  const resumeLabel = RESUME_LABELS_BY_STATE[voice.voiceState];
  if (!resumeLabel) {
    return null;
  }
  return (
    <Button
      isSmall
      variant="secondary"
      icon="play"
      label={resumeLabel}
      onPress={voice.resumeVoice}
      style={styles.centered}
    />
  );
}

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
