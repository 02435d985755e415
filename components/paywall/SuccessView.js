import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import {
  Button,
  Heading,
  ListGroup,
  ListRow,
  SPACING,
  Screen,
  SelectionMark,
  Typography,
} from '../ui/index.js';
import { BENEFITS } from './benefits.js';
import { PaywallHeader } from './PaywallHeader.js';
import { useIsRegisteringPurchase } from './useEntitlementChecks.js';

const CONTENT_HEIGHT = 490;
const DISPLAY_DURATION_MS = 1500;
const REGISTRATION_TIMEOUT_MS = 5000;

/** With hasNextRoute, it calls onContinue by itself. */
export function SuccessView({ isRestored, hasNextRoute, onContinue }) {
  const playHaptic = useHaptics();
  const isScreenVisible = useIsScreenVisible();
  // The next route can start a download, which the server refuses until it knows of the purchase.
  const isWaitingForServer = useIsRegisteringPurchase() && hasNextRoute;
  const handleTimeout = useEffectEvent(onContinue);
  const title = isRestored ? 'Premium is restored' : 'Welcome to Premium';

  useAnnouncement(title);
  useEffect(() => playHaptic('success'), [playHaptic]);

  useEffect(() => {
    if (!hasNextRoute || !isScreenVisible) {
      return undefined;
    }
    const delayMs = isWaitingForServer ? REGISTRATION_TIMEOUT_MS : DISPLAY_DURATION_MS;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [hasNextRoute, isScreenVisible, isWaitingForServer]);

  return (
    <Screen
      isFullBleed
      header={<PaywallHeader contentHeight={CONTENT_HEIGHT} isCelebrating />}
      action={<Button label="Continue" isLoading={isWaitingForServer} onPress={onContinue} />}
      contentStyle={styles.content}
    >
      <View style={styles.titles}>
        <Heading align="center">{title}</Heading>
        <Typography color="textSecondary" align="center">
          Everything is unlocked. Thank you.
        </Typography>
      </View>
      <ListGroup>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} trailing={<SelectionMark isSelected />} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.gap }, titles: { gap: 4 } });
