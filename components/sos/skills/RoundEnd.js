import { useViewport } from '../../../contexts/ViewportContext.js';
import { Button, PuppyMessage } from '../../ui/index.js';
import { SpokenStep } from './SpokenStep.js';

const TITLE = 'You went through every step.';
const MESSAGE = 'We can do it again, or go back to breathing.';

export function RoundEnd({ isMuted, onBreathePress }) {
  const { isCompact } = useViewport();
  return (
    <>
      <SpokenStep trackId="round-end" announcement={`${TITLE} ${MESSAGE}`} isMuted={isMuted} />
      <PuppyMessage title={TITLE} message={MESSAGE} />
      <Button
        isSmall={isCompact}
        variant="secondary"
        icon="wind"
        label="Back to breathing"
        onPress={onBreathePress}
      />
    </>
  );
}
