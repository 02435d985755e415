import { StyleSheet } from 'react-native';
import { MAXIMUM_FONT_SCALES, SIZES, Touchable, Typography } from '../ui/index.js';

export function RestoreButton({ checkout }) {
  const label = checkout.status === 'restoring' ? 'Restoring…' : 'Restore';
  return (
    <Touchable
      label={label}
      isDisabled={checkout.isBusy}
      onPress={checkout.restorePurchase}
      style={styles.button}
    >
      <Typography
        variant="secondaryStrong"
        color={checkout.isBusy ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
