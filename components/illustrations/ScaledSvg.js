import Svg from 'react-native-svg';

/** A decorative drawing of viewWidth × viewHeight units, scaled to `width`. */
export function ScaledSvg({ width, viewWidth, viewHeight, children }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewHeight) / viewWidth}
      viewBox={`0 0 ${viewWidth} ${viewHeight}`}
    >
      {children}
    </Svg>
  );
}
