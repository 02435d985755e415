import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { BREATHING_PATTERNS, sumPhaseDurations } from '../../../domain/breathing.js';
import { GuideLayer } from './GuideLayer.js';
import { TravelingLight } from './TravelingLight.js';

const RADIUS = 138;
const RING_COLORS = ['#8FCBBE', '#E5C37E', '#BDB9E6'];
const RING_GAP = 20;

/** A light that travels a ring whose three segments are as long as the 4-7-8 phases. */
export const RingTrack = memo(function RingTrack({ phaseProgress }) {
  const pattern = BREATHING_PATTERNS.fourSevenEight;
  const inputRange = [0, 1, 2, 3];
  const fractions = inputRange.map(
    (index) => sumPhaseDurations(pattern.slice(0, index)) / sumPhaseDurations(pattern),
  );
  const rotate = phaseProgress.interpolate({
    inputRange,
    outputRange: fractions.map((fraction) => `${360 * fraction}deg`),
  });
  const circumference = 2 * Math.PI * RADIUS;

  return (
    <>
      <GuideLayer>
        {RING_COLORS.map((color, index) => (
          <Circle
            key={color}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeOpacity={0.75}
            strokeWidth={9}
            strokeLinecap="round"
            strokeDasharray={[
              (fractions[index + 1] - fractions[index]) * circumference - RING_GAP,
              circumference,
            ]}
            transform={`rotate(${360 * (fractions[index] + RING_GAP / 2 / circumference) - 90})`}
          />
        ))}
      </GuideLayer>
      <TravelingLight centerY={-RADIUS} transform={[{ rotate }]} />
    </>
  );
});
