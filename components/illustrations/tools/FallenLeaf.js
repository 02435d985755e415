import { G, Path } from 'react-native-svg';

/** Spans x 35 to 124 and y 190 to 222 of its parent's coordinates. */
export function FallenLeaf() {
  return (
    <G>
      <Path d="M46 211Q76 178 124 200Q96 236 46 211Z" fill="#E6B95F" />
      <Path d="M46 211Q88 210 124 200Q96 236 46 211Z" fill="#CF9A40" />
      <Path
        d="M35 208Q62 215 110 204M68 210L78 199M86 208L95 199"
        fill="none"
        stroke="#8A6A48"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
