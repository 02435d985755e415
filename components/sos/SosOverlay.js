import { memo, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { CrashBoundary } from '../startup/CrashBoundary.js';
import { SosCrisisLayer } from './SosCrisisLayer.js';
import { SosFallbackView } from './SosFallbackView.js';
import { SosSessionView } from './SosSessionView.js';

/**
 * One session. Its first render can be hours before it opens, so no initial state in it may depend
 * on the time or on a setting. Because of memo, opening it does not render it again.
 */
export const SosOverlay = memo(function SosOverlay({ initialTool, isPractice }) {
  const { settings } = useSettings();
  const [isMutedByUser, setIsMutedByUser] = useState(null);
  const [isCrisisOpen, setIsCrisisOpen] = useState(false);

  // An input underneath can take focus late, and its keyboard would cover "It passed".
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const viewProps = {
    isMuted: isMutedByUser ?? !settings.isSosVoiceEnabled,
    isCrisisOpen,
    onMutedChange: setIsMutedByUser,
    onHelpPress: () => setIsCrisisOpen(true),
  };

  return (
    <>
      <CrashBoundary fallback={<SosFallbackView {...viewProps} />}>
        <SosSessionView initialTool={initialTool} isPractice={isPractice} {...viewProps} />
      </CrashBoundary>
      {isCrisisOpen && <SosCrisisLayer onClose={() => setIsCrisisOpen(false)} />}
    </>
  );
});
