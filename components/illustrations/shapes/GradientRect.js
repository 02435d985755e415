import { memo, useId } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

export const GradientRect = memo(function GradientRect({
  topColor,
  bottomColor,
  bottomOffset = 1,
  ...rectProps
}) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={bottomOffset} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${gradientId})`} {...rectProps} />
    </G>
  );
});
