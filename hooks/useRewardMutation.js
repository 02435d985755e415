import { useDatabaseMutation } from './useDatabase.js';
import { useHaptics } from './useHaptics.js';

/** A database mutation that plays the success haptic once it is saved. */
export function useRewardMutation(writeData) {
  const playHaptic = useHaptics();
  return useDatabaseMutation(async (database, variables) => {
    await writeData(database, variables);
    playHaptic('success');
  });
}
