import { memo } from 'react';
import { Rect } from 'react-native-svg';
import { clampValue } from '../../../utils/math.js';
import { GUIDE_SIZE, GuideLayer } from './GuideLayer.js';
import { TravelingLight } from './TravelingLight.js';

const RADIUS = 138;
const CORNER_RADIUS = 44;
const SAMPLES_PER_SIDE = 24;

/** Returns the point of the rounded square at `progress` in [0, 4], clockwise from the bottom left. */
function getSquarePoint(progress) {
  const centerLimit = RADIUS - CORNER_RADIUS;
  const offset = (2 * (progress % 1) - 1) * RADIUS;
  const sides = [
    [-RADIUS, -offset],
    [offset, -RADIUS],
    [RADIUS, offset],
    [-offset, RADIUS],
  ];
  const [x, y] = sides[Math.floor(progress) % sides.length];
  // Projects the point of the sharp square onto the circle of the nearest corner.
  const [centerX, centerY] = [x, y].map((value) => clampValue(value, -centerLimit, centerLimit));
  const scale = CORNER_RADIUS / Math.hypot(x - centerX, y - centerY);
  return { x: centerX + (x - centerX) * scale, y: centerY + (y - centerY) * scale };
}

/** A light that travels one side of a rounded square in each phase. */
export const SquareTrack = memo(function SquareTrack({ size, phaseProgress }) {
  const inputRange = Array.from(
    { length: 4 * SAMPLES_PER_SIDE + 1 },
    (_, index) => index / SAMPLES_PER_SIDE,
  );
  const interpolateAxis = (axis) =>
    phaseProgress.interpolate({
      inputRange,
      outputRange: inputRange.map(
        (progress) => (getSquarePoint(progress)[axis] * size) / GUIDE_SIZE,
      ),
    });

  return (
    <>
      <GuideLayer>
        <Rect
          x={-RADIUS}
          y={-RADIUS}
          width={2 * RADIUS}
          height={2 * RADIUS}
          rx={CORNER_RADIUS}
          fill="#8FCBBE"
          fillOpacity={0.05}
          stroke="#8FCBBE"
          strokeOpacity={0.5}
          strokeWidth={5}
        />
      </GuideLayer>
      <TravelingLight
        transform={[{ translateX: interpolateAxis('x') }, { translateY: interpolateAxis('y') }]}
      />
    </>
  );
});
