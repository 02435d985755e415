import { StyleSheet, View } from 'react-native';
import { Card, Icon, MAXIMUM_FONT_SCALES, RADII, Typography } from '../ui/index.js';
import { useOpenScreen } from './useOpenScreen.js';

export const CRISIS_CARD_TITLE = 'Talk to a person now';
const DESCRIPTION = 'Call or text a crisis line.';

export function CrisisCard() {
  const openScreen = useOpenScreen();
  return (
    <Card
      tone="red"
      label={CRISIS_CARD_TITLE}
      accessibilityHint={DESCRIPTION}
      onPress={() => openScreen('Crisis')}
      style={styles.card}
    >
      <Icon name="phone-call" size={22} color="red" />
      <View style={styles.text}>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {CRISIS_CARD_TITLE}
        </Typography>
        <Typography
          variant="secondary"
          color="textPrimary"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        >
          {DESCRIPTION}
        </Typography>
      </View>
      <Icon name="chevron-right" size={18} color="red" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
