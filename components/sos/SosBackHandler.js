import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useProfileQuery } from '../../hooks/useProfile.js';

/**
 * The newest back handler has priority, and the navigator adds one when the database opens. The key
 * registers onBack again at that point.
 */
export function SosBackHandler({ onBack }) {
  const databaseStatus = useProfileQuery({ enabled: false }).status;
  return <BackSubscription key={databaseStatus} onBack={onBack} />;
}

function BackSubscription({ onBack }) {
  useHardwareBack(onBack);
  return null;
}
