import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import { SkillArtwork } from '../../illustrations/sos/SkillArtwork.js';
import { Heading, Icon, Typography, useArtworkHeight } from '../../ui/index.js';
import { SpokenStep } from './SpokenStep.js';
import { StepTimer } from './StepTimer.js';

const MINIMUM_ARTWORK_HEIGHT = 70;
const MAXIMUM_ARTWORK_HEIGHT = 210;

export function InstructionCardContent({ step, isMuted }) {
  const { id, title, caution, instruction, timerSeconds } = step;
  const { isCompact, isExpanded } = useViewport();
  const [completedTimerCount, setCompletedTimerCount] = useState(0);
  const heightAboveCaution = useArtworkHeight({
    reservedHeight: isCompact ? 510 : 650,
    minimumHeight: 0,
    maximumHeight: MAXIMUM_ARTWORK_HEIGHT,
  });
  const hasThumbnail = Boolean(caution) && heightAboveCaution < MINIMUM_ARTWORK_HEIGHT;
  const artwork = (
    <View style={hasThumbnail ? styles.thumbnail : styles.artwork}>
      <SkillArtwork stepId={id} />
    </View>
  );

  return (
    <>
      {completedTimerCount === 0 ? (
        <SpokenStep
          trackId={id}
          announcement={[`${title}.`, caution, instruction].filter(Boolean).join(' ')}
          isMuted={isMuted}
        />
      ) : (
        <SpokenStep
          key={completedTimerCount}
          trackId="timer-end"
          announcement="That is long enough."
          isMuted={isMuted}
        />
      )}
      {!hasThumbnail && artwork}
      <View style={styles.titleRow}>
        <Heading variant={isExpanded ? 'title' : 'section'} style={styles.text}>
          {title}
        </Heading>
        {hasThumbnail && artwork}
      </View>
      {caution && (
        <View style={styles.caution}>
          {!isCompact && <Icon name="info" size={18} color="gold" style={styles.cautionIcon} />}
          <Typography variant="secondary" color="gold" style={styles.text}>
            {caution}
          </Typography>
        </View>
      )}
      <Typography variant={isCompact ? 'body' : 'reading'}>{instruction}</Typography>
      {timerSeconds && (
        <StepTimer
          secondCount={timerSeconds}
          onComplete={() => setCompletedTimerCount(completedTimerCount + 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: MINIMUM_ARTWORK_HEIGHT, maxHeight: MAXIMUM_ARTWORK_HEIGHT },
  thumbnail: { width: 56, height: 34 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  caution: { flexDirection: 'row', gap: 8 },
  cautionIcon: { marginTop: 1 },
  text: { flex: 1 },
});
