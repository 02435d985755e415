import { formatCount } from '../../utils/formatting.js';

/** Returns the props of a Badge as `badge`, and a `reassurance` unless the intensity decreased. */
export function describeIntensityChange({ intensityBefore, intensityAfter }) {
  const points = formatCount(Math.abs(intensityAfter - intensityBefore), 'point');
  if (intensityAfter < intensityBefore) {
    return {
      badge: { icon: 'arrow-down', tone: 'green', label: `${points} lower` },
    };
  }
  if (intensityAfter > intensityBefore) {
    return {
      badge: { icon: 'arrow-up', tone: 'purple', label: `${points} higher` },
      reassurance: 'Looking closely can stir things up at first. Facing it still counts.',
    };
  }
  return {
    badge: { icon: 'minus', tone: 'purple', label: 'Holding steady' },
    reassurance: 'Some feelings take longer to shift. The practice still counts.',
  };
}
