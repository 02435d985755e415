import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../../contexts/ViewportContext.js';
import {
  Heading,
  MAXIMUM_FONT_SCALES,
  RADII,
  StepIndicator,
  Typography,
  useArtworkHeight,
  useStyles,
} from '../../ui/index.js';
import { NoticedItems } from './NoticedItems.js';
import { SpokenStep } from './SpokenStep.js';

const MINIMUM_CIRCLE_SIZE = 72;

export function GroundingStep({ steps, stepIndex, isMuted }) {
  const styles = useStyles(createStyles);
  const { isCompact } = useViewport();
  const { id, count, title, instruction, alternative } = steps[stepIndex];
  const fullTitle = `${count} ${title}`;
  const circleSize = useArtworkHeight({
    reservedHeight: isCompact ? 525 : 570,
    minimumHeight: 0,
    maximumHeight: 132,
  });
  const hasCountCircle = circleSize >= MINIMUM_CIRCLE_SIZE;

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
        {hasCountCircle && <CountCircle count={count} size={circleSize} />}
        <Heading aria-label={fullTitle} align="center">
          {hasCountCircle ? title : fullTitle}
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

function CountCircle({ count, size }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.countCircle, { width: size, height: size }]}>
      <Typography
        variant="display"
        color="mint"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        style={{ fontSize: 0.58 * size, lineHeight: 0.7 * size }}
      >
        {count}
      </Typography>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    indicator: { width: 180, alignSelf: 'center', marginTop: 10 },
    body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18 },
    compactBody: { gap: 10 },
    countCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
