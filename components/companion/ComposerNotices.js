import { StyleSheet, View } from 'react-native';
import { MAXIMUM_MESSAGE_LENGTH } from '../../domain/companion.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Icon, MAXIMUM_FONT_SCALES, Notice, SPACING, Typography } from '../ui/index.js';
import { CRISIS_CARD_TITLE, CrisisCard } from './CrisisCard.js';
import { useSelfHarmCheck } from './useSelfHarmCheck.js';

const COUNTER_MINIMUM_LENGTH = 0.9 * MAXIMUM_MESSAGE_LENGTH;

function getStatus({ text, isOnline, isAtLimit }) {
  if (!isOnline) {
    return {
      icon: 'wifi-off',
      message: 'You’re offline, so messages can’t be sent. SOS and the tools still work.',
    };
  }
  if (isAtLimit) {
    return {
      icon: 'sunrise',
      message: 'Free messages return tomorrow. SOS and the tools are always free.',
    };
  }
  if (text.length >= COUNTER_MINIMUM_LENGTH) {
    const limit = MAXIMUM_MESSAGE_LENGTH.toLocaleString();
    return { icon: 'info', message: `${text.length.toLocaleString()} of ${limit} characters` };
  }
  return null;
}

/** Says why the draft cannot be sent, and offers help at once if such a draft mentions self-harm. */
export function ComposerNotices({ text, isOnline, isAtLimit, isSending, hasSaveError }) {
  const status = getStatus({ text, isOnline, isAtLimit });
  const isSendBlocked = !isOnline || isAtLimit || isSending;
  const hasCrisisCard = useSelfHarmCheck(isSendBlocked ? text : '');
  useAnnouncement(status?.message, useIsScreenVisible() && (!isOnline || isAtLimit));
  useAnnouncement(CRISIS_CARD_TITLE, hasCrisisCard);
  return (
    <View style={styles.notices}>
      {hasCrisisCard && <CrisisCard />}
      {hasSaveError && (
        <Notice tone="red" message="That didn’t send. Please try again." style={styles.error} />
      )}
      {status && (
        <View style={styles.status}>
          <Icon name={status.icon} size={18} color="gold" />
          <Typography
            variant="secondary"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            style={styles.message}
          >
            {status.message}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen with the keyboard up, the notices are clipped and the composer is not.
  notices: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: 8,
    paddingTop: 6,
    paddingHorizontal: SPACING.screen,
  },
  error: { marginBottom: 5 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  message: { flex: 1 },
});
