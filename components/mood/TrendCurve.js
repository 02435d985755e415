import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../ui/index.js';

// The smaller of the two adjacent slopes, and 0 at an extremum, so the curve never overshoots.
function getSlope(points, index) {
  if (index === 0 || index === points.length - 1) {
    return 0;
  }
  const [previous, current, next] = points.slice(index - 1, index + 2);
  const incomingSlope = (current.y - previous.y) / (current.x - previous.x);
  const outgoingSlope = (next.y - current.y) / (next.x - current.x);
  if (incomingSlope * outgoingSlope <= 0) {
    return 0;
  }
  return Math.abs(incomingSlope) < Math.abs(outgoingSlope) ? incomingSlope : outgoingSlope;
}

/** Returns the path command for the curve from points[index] to points[index + 1]. */
function buildCurveCommand(points, index) {
  const [start, end] = points.slice(index, index + 2);
  const handleWidth = (end.x - start.x) / 3;
  const startHandle = [start.x + handleWidth, start.y + getSlope(points, index) * handleWidth];
  const endHandle = [end.x - handleWidth, end.y - getSlope(points, index + 1) * handleWidth];
  return `C${[...startHandle, ...endHandle, end.x, end.y].join(' ')}`;
}

/** Returns the part of the curve through `points` that spans `segment`, a slice of them. */
function buildCurvePath(points, segment = points) {
  const commands = segment
    .slice(0, -1)
    .map((point) => buildCurveCommand(points, points.indexOf(point)));
  return `M${segment[0].x} ${segment[0].y}${commands.join('')}`;
}

/** Each of `segments` is the points of consecutive days. Its solid line covers the dashed one. */
export function TrendCurve({ segments, plotHeight }) {
  const colors = useColors();
  const gradientId = useId();
  const points = segments.flat();
  const curvePath = buildCurvePath(points);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.green} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.green} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`${curvePath}V${plotHeight}H${points[0].x}Z`} fill={`url(#${gradientId})`} />
      <Path d={curvePath} fill="none" stroke={colors.green} strokeDasharray="3 3" />
      <Path
        d={segments.map((segment) => buildCurvePath(points, segment)).join('')}
        fill="none"
        stroke={colors.green}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
