import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSosActions } from '../../contexts/SosContext.js';
import { useWakeLock } from '../../hooks/useWakeLock.js';
import { VOICE_ASSETS } from '../breathing/voiceAssets.js';
import {
  Card,
  GuardedButton,
  Heading,
  NightScreen,
  ScrollContent,
  Typography,
} from '../ui/index.js';
import { SOS_LOOP_OPTIONS } from './skills/useSosGuide.js';
import { SosBackHandler } from './SosBackHandler.js';
import { SosFooter } from './SosFooter.js';
import { SosHeader } from './SosHeader.js';

/** Replaces a crashed session. It uses no timeline, animation or record, since any may be the cause. */
export function SosFallbackView({ isMuted, isCrisisOpen, onMutedChange, onHelpPress }) {
  const { audio } = useServices();
  const { closeSos } = useSosActions();
  useWakeLock('sos');

  useEffect(() => {
    const playback = audio.startPlayback({ asset: VOICE_ASSETS.sos, isMuted, ...SOS_LOOP_OPTIONS });
    return playback.stopPlayback;
  }, [audio, isMuted]);

  return (
    <NightScreen
      aria-hidden={isCrisisOpen}
      hasLightStatusBar={!isCrisisOpen}
      onAccessibilityEscape={closeSos}
    >
      {!isCrisisOpen && <SosBackHandler onBack={closeSos} />}
      <SosHeader
        isMuted={isMuted}
        onMutedChange={onMutedChange}
        onClose={closeSos}
        onHelpPress={onHelpPress}
      />
      <ScrollContent contentStyle={styles.content}>
        <Heading variant="display" align="center">
          I’m still here.
        </Heading>
        <Typography variant="reading" color="textSecondary" align="center">
          Panic rises, and then it passes. Keep each breath small and easy.
        </Typography>
        <View style={styles.phases}>
          <PhaseCard label="In for" secondCount={4} />
          <PhaseCard label="Out for" secondCount={6} />
        </View>
      </ScrollContent>
      <SosFooter>
        <GuardedButton label="It passed" resetKey={isCrisisOpen} onPress={closeSos} />
      </SosFooter>
    </NightScreen>
  );
}

function PhaseCard({ label, secondCount }) {
  return (
    <Card accessible style={styles.phase}>
      <Typography variant="overline">{label}</Typography>
      <Typography variant="display" color="mint">
        {secondCount}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  phases: { flexDirection: 'row', gap: 12, marginTop: 12 },
  phase: { flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 24 },
});
