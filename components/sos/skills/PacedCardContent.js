import { useViewport } from '../../../contexts/ViewportContext.js';
import { getPhaseCue } from '../../../domain/cueSheets.js';
import { GuideFrame } from '../../breathing/GuideFrame.js';
import { BreathingOrb } from '../../illustrations/breathing/BreathingOrb.js';
import { Heading, Typography } from '../../ui/index.js';
import { VoiceStatus } from './VoiceStatus.js';
import { useSosGuide } from './useSosGuide.js';

export function PacedCardContent({ step, isMuted }) {
  const { isCompact, isExpanded } = useViewport();
  const guide = useSosGuide({
    cueSheetId: step.id,
    isMuted,
    getPhaseLabel: step.isLabeledByCue ? getPhaseCue : undefined,
  });

  return (
    <>
      <VoiceStatus voice={guide} />
      <GuideFrame isSmall guide={guide}>
        <BreathingOrb expansion={guide.expansion} />
      </GuideFrame>
      <Typography
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color="mint"
        align="center"
      >
        {guide.phaseLabel}
      </Typography>
      <Heading variant={isExpanded ? 'title' : 'section'}>{step.title}</Heading>
      <Typography variant={isCompact ? 'secondary' : 'reading'} color="textPrimary">
        {step.instruction}
      </Typography>
    </>
  );
}
