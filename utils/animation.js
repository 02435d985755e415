/** Maps an Animated value in [0, 1] to [startValue, endValue]. */
export function interpolateRange(animatedValue, startValue, endValue) {
  return animatedValue.interpolate({ inputRange: [0, 1], outputRange: [startValue, endValue] });
}
