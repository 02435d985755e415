import { GradientRect } from '../shapes/GradientRect.js';

export function WindowSky({ topColor, bottomColor, height = 160 }) {
  return (
    <GradientRect
      x={130}
      y={95}
      width={130}
      height={height}
      topColor={topColor}
      bottomColor={bottomColor}
    />
  );
}
