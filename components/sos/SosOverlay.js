import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useProfileQuery } from '../../hooks/useProfile.js';
import { useWakeLock } from '../../hooks/useWakeLock.js';
import { NightScreen } from '../ui/index.js';
import { ClosingStage } from './ClosingStage.js';
import { QuestionStage } from './QuestionStage.js';
import { SkillStage } from './SkillStage.js';
import { SosCrisisLayer } from './SosCrisisLayer.js';
import { SosHeader } from './SosHeader.js';
import { SupportStage } from './SupportStage.js';
import { useSosSession } from './useSosSession.js';

const STAGE_COMPONENTS = {
  skill: SkillStage,
  question: QuestionStage,
  closing: ClosingStage,
  support: SupportStage,
};

export function SosOverlay({ request }) {
  const { settings } = useSettings();
  const session = useSosSession(request);
  const [isMuted, setIsMuted] = useState(!settings.isSosVoiceEnabled);
  const [isCrisisOpen, setIsCrisisOpen] = useState(false);
  const databaseStatus = useProfileQuery({ enabled: false }).status;
  useWakeLock('sos');

  const Stage = STAGE_COMPONENTS[session.stage];
  const openCrisis = () => setIsCrisisOpen(true);

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* The navigator adds its own back handler once the database opens; the key adds this one after it. */}
      {!isCrisisOpen && <BackButtonHandler key={databaseStatus} onBack={session.requestClose} />}
      <NightScreen
        aria-hidden={isCrisisOpen}
        hasLightStatusBar={!isCrisisOpen}
        onAccessibilityEscape={session.requestClose}
      >
        <SosHeader
          isMuted={isMuted}
          onMutedChange={session.stage === 'skill' ? setIsMuted : undefined}
          onClose={session.requestClose}
          onHelpPress={openCrisis}
        />
        <Stage session={session} isMuted={isMuted} onHelpPress={openCrisis} />
      </NightScreen>
      {isCrisisOpen && <SosCrisisLayer onClose={() => setIsCrisisOpen(false)} />}
    </View>
  );
}

function BackButtonHandler({ onBack }) {
  useHardwareBack(onBack);
  return null;
}
