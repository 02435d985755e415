import { View } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents a slider to screen readers, whose gestures call onAdjust with 1 or -1. */
export function AdjustableView({ label, value, maximum, valueText, onAdjust, children }) {
  // iOS derives the adjustable trait from accessibilityRole, and none from role="slider".
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
    >
      {children}
    </View>
  );
}
