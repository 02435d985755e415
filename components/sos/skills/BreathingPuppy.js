import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../../contexts/ReducedMotionContext.js';
import { useSettings } from '../../../contexts/SettingsContext.js';
import { Puppy, SLEEPING_HEIGHT_RATIO } from '../../illustrations/puppy/Puppy.js';
import { FadeIn, useArtworkHeight } from '../../ui/index.js';

export const BreathingPuppy = memo(function BreathingPuppy({ expansion }) {
  const { breed } = useSettings().settings;
  const size = useArtworkHeight({ reservedHeight: 510, minimumHeight: 104, maximumHeight: 180 });
  const breathValue = useReducedMotion() ? undefined : expansion;
  // False on the first render, so that the guide's first frame does not wait for the drawing.
  const hasRendered = useDeferredValue(true, false);

  return (
    <View style={{ height: size * SLEEPING_HEIGHT_RATIO }}>
      {hasRendered && (
        <FadeIn>
          <Puppy breed={breed} pose="sleeping" size={size} breathValue={breathValue} />
        </FadeIn>
      )}
    </View>
  );
});
