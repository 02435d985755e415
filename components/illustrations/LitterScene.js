import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Puppy } from './puppy/Puppy.js';

export const LITTER_SCENE_PALETTES = {
  light: { sky: '#F2E4CF', halo: '#FBF1DE' },
  dark: { sky: '#1F2E42', halo: '#2B3E57' },
};

// In drawing order. Offsets are fractions of the puppy size, from the bottom center of the scene.
const PUPPY_LAYOUTS = [
  { breed: 'husky', pose: 'idle', scale: 0.86, offsetX: -0.65, offsetY: 0.27 },
  { breed: 'beagle', pose: 'idle', scale: 0.86, offsetX: 0.65, offsetY: 0.27 },
  { breed: 'corgi', pose: 'happy', scale: 1, offsetX: -0.24, offsetY: 0.16 },
  { breed: 'golden', pose: 'happy', scale: 1, offsetX: 0.25, offsetY: 0.14 },
];

export function LitterScene({ width, height, palette, isAnimated }) {
  const puppySize = Math.min(height * 0.55, width * 0.47);
  const curveDepth = height * 0.11;
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height - curveDepth}A${width / 2} ${curveDepth} 0 0 1 0 ${height - curveDepth}Z`}
          fill={palette.sky}
        />
        <Circle cx={width / 2} cy={height * 0.5} r={height * 0.44} fill={palette.halo} />
      </Svg>
      {PUPPY_LAYOUTS.map(({ breed, pose, scale, offsetX, offsetY }) => (
        <Puppy
          key={breed}
          breed={breed}
          pose={pose}
          size={puppySize * scale}
          // No layout uses the 'happy' pose, whose hop animation would distract from the disclaimer.
          isAnimated={isAnimated && pose === 'idle'}
          style={[
            styles.puppy,
            { left: width / 2 + puppySize * (offsetX - scale / 2), bottom: puppySize * offsetY },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ puppy: { position: 'absolute' } });
