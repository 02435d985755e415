import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { ScreenHeader } from './ScreenHeader.js';

/** The header of one step within a route. Android's back button also calls onBack. */
export function StepHeader({ onBack, ...headerProps }) {
  useHardwareBack(onBack, useIsScreenVisible());
  return <ScreenHeader onBack={onBack} {...headerProps} />;
}
