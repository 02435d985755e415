import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import {
  Badge,
  Heading,
  IconButton,
  MAXIMUM_FONT_SCALES,
  SIZES,
  SPACING,
  Typography,
} from '../ui/index.js';
import { useRemainingMessageCount } from './useCompanion.js';
import { useOpenScreen } from './useOpenScreen.js';

const FULL_LABEL_MINIMUM_WIDTH = 380;

export function CompanionHeader({ hasConsent }) {
  const openScreen = useOpenScreen();
  const { width, isNarrow, hasLargeText } = useViewport();
  const remainingMessageCount = useRemainingMessageCount();
  const countSuffix = width < FULL_LABEL_MINIMUM_WIDTH || hasLargeText ? 'left' : 'left today';

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Heading maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed} style={styles.title}>
          Companion
        </Heading>
        {hasConsent && remainingMessageCount !== null && (
          <Badge
            label={`${remainingMessageCount} ${countSuffix}`}
            tone={remainingMessageCount === 0 ? 'gold' : undefined}
            style={styles.badge}
          />
        )}
        <IconButton icon="phone" label="Get help now" onPress={() => openScreen('Crisis')} />
      </View>
      <View style={[styles.row, styles.noticeRow]}>
        <Typography
          variant={isNarrow ? 'caption' : 'secondary'}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
          style={styles.notice}
        >
          An AI listener, not a person or a therapist.
        </Typography>
        {hasConsent && (
          <IconButton
            variant="plain"
            icon="more-horizontal"
            label="Chat options"
            onPress={() => openScreen('CompanionOptions')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  noticeRow: { minHeight: SIZES.touchTarget, gap: 0 },
  title: { flexGrow: 1, flexShrink: 0 },
  badge: { flexShrink: 1 },
  notice: { flex: 1, paddingVertical: 6 },
});
