import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { FadeIn } from '../../ui/FadeIn.js';
import { FONTS } from '../../ui/theme.js';

const VIEW_BOX = '0 0 320 240';
const BARK_COLOR = '#8A6A48';
const HIGHLIGHT_COLOR = '#F3CF7A';
const LEAF_PATH = 'M0 0q12 1 11 13q-12-1-11-13Z';

const BRANCHES = {
  yes: {
    label: 'Yes',
    path: 'M160 222V186C160 142 120 140 88 130Q70 124 66 96',
    twigPath: 'M112 137Q104 116 108 92',
    signX: 88,
  },
  no: {
    label: 'No',
    path: 'M160 222V186C160 142 200 140 232 130Q250 124 254 96',
    twigPath: 'M208 137Q216 116 212 92',
    signX: 232,
  },
};

const CROWN_CIRCLES = [
  { cx: 160, cy: 92, r: 44, fill: '#4F866C' },
  { cx: 160, cy: 50, r: 46, fill: '#5B9276' },
  { cx: 48, cy: 98, r: 34, fill: '#5B9276' },
  { cx: 272, cy: 98, r: 34, fill: '#5B9276' },
  { cx: 96, cy: 64, r: 44, fill: '#6FA384' },
  { cx: 224, cy: 64, r: 44, fill: '#6FA384' },
  { cx: 92, cy: 102, r: 36, fill: '#7FB291' },
  { cx: 228, cy: 102, r: 36, fill: '#7FB291' },
];

const FRUIT_CENTERS = [
  { cx: 36, cy: 96 },
  { cx: 72, cy: 58 },
  { cx: 100, cy: 38 },
  { cx: 120, cy: 64 },
  { cx: 87, cy: 92 },
];

const LEAF_TRANSFORMS = [
  'translate(204 44)',
  'translate(246 48) rotate(70)',
  'translate(228 82)',
  'translate(284 86) rotate(50)',
  'translate(290 142) rotate(-10)',
  'translate(282 178) rotate(80)',
  'translate(300 196) rotate(-30)',
];

/** `activeBranch`, 'yes' or 'no', is highlighted from the root. Without it, neither is. */
export function ForkedTree({ activeBranch, height }) {
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Ellipse cx={160} cy={229} rx={104} ry={10} fill="#7FB291" opacity={0.35} />
        {CROWN_CIRCLES.map((circle, index) => (
          <Circle key={index} {...circle} />
        ))}
        <Path d="M138 230Q152 220 151 176H169Q168 220 182 230Z" fill={BARK_COLOR} />
        {Object.values(BRANCHES).map((branch) => (
          <G key={branch.label}>
            <Sign branch={branch} color="#EBDDBE" />
            <Branch branch={branch} color={BARK_COLOR} width={13} />
          </G>
        ))}
        <Path
          d="M98 228l-4-9M103 228v-12M108 228l4-8M216 229l-3-8M221 229l2-11"
          stroke="#6FA384"
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {activeBranch && (
        <FadeIn key={activeBranch} durationMs={450} style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <Sign branch={BRANCHES[activeBranch]} color={HIGHLIGHT_COLOR} />
            <Branch branch={BRANCHES[activeBranch]} color={HIGHLIGHT_COLOR} width={6} />
            <G fill={HIGHLIGHT_COLOR}>
              {activeBranch === 'yes'
                ? FRUIT_CENTERS.map((center) => <Circle key={center.cx} {...center} r={6.5} />)
                : LEAF_TRANSFORMS.map((transform) => (
                    <Path key={transform} d={LEAF_PATH} transform={transform} />
                  ))}
            </G>
          </Svg>
        </FadeIn>
      )}
    </View>
  );
}

function Branch({ branch, color, width }) {
  return (
    <G fill="none" stroke={color} strokeLinecap="round">
      <Path d={branch.path} strokeWidth={width} />
      <Path d={branch.twigPath} strokeWidth={width * 0.6} />
    </G>
  );
}

function Sign({ branch, color }) {
  return (
    <G transform={`translate(${branch.signX} 136)`}>
      <Path d="M-14 22L0 0L14 22" fill="none" stroke={BARK_COLOR} strokeWidth={1.5} />
      <Rect x={-26} y={20} width={52} height={28} rx={10} fill={color} />
      <Text y={39.5} textAnchor="middle" fontFamily={FONTS.heading} fontSize={16} fill="#1C2B3A">
        {branch.label}
      </Text>
    </G>
  );
}
