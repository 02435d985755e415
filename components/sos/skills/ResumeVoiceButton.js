import { StyleSheet } from 'react-native';
import { Button } from '../../ui/index.js';

/** Appears when something outside the app, such as unplugged headphones, paused the voice. */
export function ResumeVoiceButton({ voice }) {
  if (voice.voiceState !== 'paused') {
    return null;
  }
  return (
    <Button
      isSmall
      variant="secondary"
      icon="play"
      label="Resume voice"
      onPress={voice.resumeVoice}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
