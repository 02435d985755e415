import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useReducedMotion } from '../../../contexts/ReducedMotionContext.js';
import { interpolateRange } from '../../../utils/animation.js';
import { RADII } from '../../ui/theme.js';
import { useIsDarkScheme } from '../../ui/useTheme.js';
import { FallenLeaf } from './FallenLeaf.js';

const DAY_COLORS = {
  sky: '#F5E9CC',
  sun: '#F0C977',
  farHill: '#B6D6BC',
  nearHill: '#8DBB9C',
  water: '#A9C9D6',
  ripple: '#E4F0F2',
  plant: '#5B9276',
};
const NIGHT_COLORS = {
  sky: '#232F52',
  sun: '#F6E8BF',
  farHill: '#2E4A58',
  nearHill: '#2A5551',
  water: '#2C4A6B',
  ripple: '#54779A',
  plant: '#3F7563',
};

/**
 * breathValue and driftValue are Animated values in [0, 1]. The sun expands with breathValue, and
 * the leaf travels to the right edge with driftValue.
 */
export function LeafOnStream({ width, height, breathValue, driftValue }) {
  const colors = useIsDarkScheme() ? NIGHT_COLORS : DAY_COLORS;
  const isMotionReduced = useReducedMotion();
  const sunStyle = isMotionReduced
    ? { opacity: interpolateRange(breathValue, 0.45, 1) }
    : { transform: [{ scale: interpolateRange(breathValue, 0.7, 1) }] };
  const leafStyle = isMotionReduced
    ? { opacity: interpolateRange(driftValue, 1, 0) }
    : {
        transform: [
          { translateX: interpolateRange(driftValue, 0, width * 0.92) },
          { translateY: interpolateRange(breathValue, 0, -5) },
        ],
      };

  return (
    <View aria-hidden style={[styles.scene, { width, height, backgroundColor: colors.sky }]}>
      <Layer style={sunStyle}>
        <G fill={colors.sun}>
          <Circle cx={175} cy={112} r={96} opacity={0.16} />
          <Circle cx={175} cy={112} r={70} opacity={0.26} />
          <Circle cx={175} cy={112} r={44} />
        </G>
      </Layer>
      <Layer>
        <Path d="M130 170Q250 104 350 122V180H130Z" fill={colors.farHill} />
        <Path d="M0 126Q100 112 230 172V180H0Z" fill={colors.nearHill} />
        <G fill={colors.plant}>
          <Circle cx={34} cy={100} r={15} />
          <Circle cx={60} cy={100} r={15} />
          <Circle cx={47} cy={86} r={17} />
        </G>
        <Path
          d="M47 134V100M47 116L38 106M47 112L56 103"
          stroke="#8A6A48"
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect y={166} width={350} height={114} fill={colors.water} />
        <Path
          d="M150 178H200M162 188H188M250 196H292M24 184H52M176 232H226M284 246H318M110 258H146"
          stroke={colors.ripple}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Layer>
      <Layer style={leafStyle}>
        <Ellipse cx={82} cy={220} rx={50} ry={9} fill={colors.ripple} opacity={0.7} />
        <FallenLeaf />
      </Layer>
    </View>
  );
}

function Layer({ style, children }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 280" preserveAspectRatio="xMidYMid slice">
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ scene: { borderRadius: RADII.card, overflow: 'hidden' } });
