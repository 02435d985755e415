import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import { getCaption } from '../../../domain/cueSheets.js';
import { GuideFrame } from '../../breathing/GuideFrame.js';
import { BreathingOrb } from '../../illustrations/breathing/BreathingOrb.js';
import { FadeIn, Heading, ScrollContent, Typography, useHasArtworkSpace } from '../../ui/index.js';
import { BreathingPuppy } from './BreathingPuppy.js';
import { VoiceStatus } from './VoiceStatus.js';
import { useSosGuide } from './useSosGuide.js';

export function BreatheSkill({ isMuted }) {
  const { isCompact } = useViewport();
  const hasArtworkSpace = useHasArtworkSpace();
  const guide = useSosGuide({ cueSheetId: 'sos', isMuted });
  const caption = getCaption(guide.cueSheet, guide.positionMs);

  return (
    <ScrollContent style={styles.scrollView} contentStyle={styles.content}>
      <View>
        <Heading variant="display" align="center">
          {guide.phaseLabel}
        </Heading>
        <FadeIn key={caption} durationMs={600}>
          <Typography
            variant={isCompact ? 'secondary' : 'reading'}
            color="textSecondary"
            align="center"
          >
            {caption}
          </Typography>
        </FadeIn>
      </View>
      <VoiceStatus voice={guide} />
      <GuideFrame guide={guide}>
        <BreathingOrb expansion={guide.expansion} />
      </GuideFrame>
      {hasArtworkSpace && <BreathingPuppy expansion={guide.expansion} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { alignItems: 'center', justifyContent: 'space-evenly', gap: 6, paddingBottom: 6 },
});
