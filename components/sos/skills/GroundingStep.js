import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import {
  Heading,
  MAXIMUM_FONT_SCALES,
  RADII,
  StepIndicator,
  Typography,
  useStyles,
} from '../../ui/index.js';
import { NoticedItems } from './NoticedItems.js';
import { SpokenStep } from './SpokenStep.js';

export function GroundingStep({ steps, stepIndex, isMuted }) {
  const styles = useStyles(createStyles);
  const { isCompact, isExpanded } = useViewport();
  const { id, count, title, instruction, alternative } = steps[stepIndex];
  const fullTitle = `${count} ${title}`;

  return (
    <>
      <StepIndicator
        stepIndex={stepIndex}
        stepCount={steps.length}
        color="highlight"
        isCountVisible={false}
        style={styles.indicator}
      />
      <SpokenStep
        trackId={id}
        announcement={`${fullTitle}. ${instruction} ${alternative}`}
        isMuted={isMuted}
      />
      <View style={[styles.body, isCompact && styles.compactBody]}>
        {isExpanded && (
          <View aria-hidden style={styles.countCircle}>
            <Typography
              variant="display"
              color="mint"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
              style={styles.count}
            >
              {count}
            </Typography>
          </View>
        )}
        <Heading aria-label={fullTitle} align="center">
          {isExpanded ? title : fullTitle}
        </Heading>
        <Typography variant={isCompact ? 'body' : 'reading'} color="textSecondary" align="center">
          {instruction}
        </Typography>
        <NoticedItems count={count} />
        <Typography variant="secondary" align="center">
          {alternative}
        </Typography>
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    indicator: { width: 180, alignSelf: 'center', marginTop: 10 },
    body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18 },
    compactBody: { gap: 10 },
    countCircle: {
      width: 132,
      height: 132,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    count: { fontSize: 76, lineHeight: 92 },
  });
