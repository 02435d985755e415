import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MuteButton } from '../breathing/MuteButton.js';
import { Button, IconButton, SPACING } from '../ui/index.js';

export function SosHeader({
  isMuted,
  isCloseGuarded = false,
  onMutedChange,
  onClose,
  onHelpPress,
}) {
  const { isNarrow, hasLargeText } = useViewport();
  return (
    <View style={styles.header}>
      <IconButton icon="x" label="Close" disabled={isCloseGuarded} onPress={onClose} />
      {onMutedChange && <MuteButton isMuted={isMuted} onChange={onMutedChange} />}
      <Button
        isSmall
        variant="secondary"
        icon={isNarrow && hasLargeText ? undefined : 'phone'}
        label="Get help now"
        onPress={onHelpPress}
        style={styles.helpButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 10,
  },
  helpButton: { flexShrink: 1, marginLeft: 'auto' },
});
