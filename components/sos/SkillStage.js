import { SOS_TOOLS } from '../../domain/sos.js';
import { GuardedButton, SegmentedControl } from '../ui/index.js';
import { HumanHelpOffer } from './HumanHelpOffer.js';
import { BreatheSkill } from './skills/BreatheSkill.js';
import { SteppedSkill } from './skills/SteppedSkill.js';
import { SosFooter } from './SosFooter.js';
import { SOS_TOOL_LABELS } from './sosLabels.js';

const TOOL_OPTIONS = SOS_TOOLS.map((tool) => ({ value: tool, label: SOS_TOOL_LABELS[tool] }));

// "It passed" appears at the position of the SOS button, also that of the crisis view.
const OPENING_GUARD_MS = 1000;

export function SkillStage({ session, isMuted, isCrisisOpen, onHelpPress }) {
  const { tool } = session.record;
  return (
    <>
      <HumanHelpOffer getDurationMs={session.getDurationMs} onHelpPress={onHelpPress} />
      {tool === 'breathe' ? (
        <BreatheSkill isMuted={isMuted} />
      ) : (
        <SteppedSkill
          key={tool}
          tool={tool}
          isMuted={isMuted}
          onBreathePress={() => session.selectTool('breathe')}
        />
      )}
      <SosFooter>
        <SegmentedControl
          label="Skill"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={session.selectTool}
        />
        {session.isPractice ? (
          <GuardedButton
            label="Finish practice"
            resetKey={isCrisisOpen}
            onPress={session.requestClose}
          />
        ) : (
          <GuardedButton
            label="It passed"
            guardMs={OPENING_GUARD_MS}
            resetKey={isCrisisOpen}
            onPress={session.askOutcome}
          />
        )}
      </SosFooter>
    </>
  );
}
