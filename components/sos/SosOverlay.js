import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { CrashBoundary } from '../startup/CrashBoundary.js';
import { SosCrisisLayer } from './SosCrisisLayer.js';
import { SosFallbackView } from './SosFallbackView.js';
import { SosSessionView } from './SosSessionView.js';

export function SosOverlay({ request }) {
  // An input underneath can take focus late, and its keyboard would cover "It passed".
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return <SessionLayers key={request.sessionIndex} request={request} />;
}

function SessionLayers({ request }) {
  const { settings } = useSettings();
  const [isMuted, setIsMuted] = useState(!settings.isSosVoiceEnabled);
  const [isCrisisOpen, setIsCrisisOpen] = useState(false);
  const viewProps = {
    isMuted,
    isCrisisOpen,
    onMutedChange: setIsMuted,
    onHelpPress: () => setIsCrisisOpen(true),
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <CrashBoundary fallback={<SosFallbackView {...viewProps} />}>
        <SosSessionView request={request} {...viewProps} />
      </CrashBoundary>
      {isCrisisOpen && <SosCrisisLayer onClose={() => setIsCrisisOpen(false)} />}
    </View>
  );
}
