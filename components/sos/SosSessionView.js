import { useTapGuard } from '../../hooks/useTapGuard.js';
import { useWakeLock } from '../../hooks/useWakeLock.js';
import { NightScreen } from '../ui/index.js';
import { ClosingStage } from './ClosingStage.js';
import { QuestionStage } from './QuestionStage.js';
import { SkillStage } from './SkillStage.js';
import { SosBackHandler } from './SosBackHandler.js';
import { SosHeader } from './SosHeader.js';
import { SupportStage } from './SupportStage.js';
import { useSosSession } from './useSosSession.js';

const STAGE_COMPONENTS = {
  skill: SkillStage,
  question: QuestionStage,
  closing: ClosingStage,
  support: SupportStage,
};

export function SosSessionView({
  initialTool,
  isPractice,
  isMuted,
  isCrisisOpen,
  onMutedChange,
  onHelpPress,
}) {
  const session = useSosSession({ initialTool, isPractice });
  // Every stage and the crisis view have their Close button at the same position.
  const isCloseGuarded = useTapGuard({
    resetKey: isCrisisOpen ? 'crisis' : session.stage,
    isGuardedOnMount: false,
  });
  useWakeLock('sos', session.stage !== 'closing');
  const Stage = STAGE_COMPONENTS[session.stage];

  return (
    <NightScreen
      aria-hidden={isCrisisOpen}
      hasLightStatusBar={!isCrisisOpen}
      onAccessibilityEscape={session.requestClose}
    >
      {!isCrisisOpen && <SosBackHandler onBack={session.requestClose} />}
      <SosHeader
        isMuted={isMuted}
        isCloseGuarded={isCloseGuarded}
        onMutedChange={session.stage === 'skill' ? onMutedChange : undefined}
        onClose={session.requestClose}
        onHelpPress={onHelpPress}
      />
      <Stage
        session={session}
        isMuted={isMuted}
        isCrisisOpen={isCrisisOpen}
        onHelpPress={onHelpPress}
      />
    </NightScreen>
  );
}
