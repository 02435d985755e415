import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates.js';
import {
  Card,
  FadeIn,
  IconButton,
  MAXIMUM_FONT_SCALES,
  SIZES,
  SPACING,
  Touchable,
  Typography,
} from '../ui/index.js';

const OFFER_DELAY_MS = 20 * MINUTE_MS;
const CHECK_INTERVAL_MS = 5 * SECOND_MS;
const INTRODUCTION = 'This is a long one.';
const OFFER = 'Talk to a person, if you’d like';

export function HumanHelpOffer({ getDurationMs, onHelpPress }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const isDue = useClockValue(
    (timestamp) => getDurationMs(timestamp) >= OFFER_DELAY_MS,
    CHECK_INTERVAL_MS,
  );
  useAnnouncement(`${INTRODUCTION} ${OFFER}`, isDue);

  if (!isDue || isDismissed) {
    return null;
  }
  return (
    <FadeIn durationMs={900}>
      <Card style={styles.card}>
        <Touchable
          label="Talk to a person"
          accessibilityHint={INTRODUCTION}
          onPress={onHelpPress}
          style={styles.offer}
        >
          <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
            {INTRODUCTION}
          </Typography>
          <Typography
            variant="secondaryStrong"
            color="gold"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
          >
            {OFFER}
          </Typography>
        </Touchable>
        <IconButton
          variant="plain"
          icon="x"
          iconSize={18}
          label="Not now"
          onPress={() => setIsDismissed(true)}
        />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginBottom: 6,
    paddingVertical: 4,
    paddingRight: 4,
  },
  offer: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
