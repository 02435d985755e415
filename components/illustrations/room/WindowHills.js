import { memo } from 'react';
import { G, Path } from 'react-native-svg';

export const WindowHills = memo(function WindowHills({ farColor, nearColor }) {
  return (
    <G>
      <Path d="M130 222Q165 190 205 216T262 206V255H130Z" fill={farColor} />
      <Path d="M130 240Q190 214 262 236V255H130Z" fill={nearColor} />
    </G>
  );
});
