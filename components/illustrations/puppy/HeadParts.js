import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { FEATURE_COLOR } from './breedStyles.js';
import { MirroredPair } from './Rig.js';

const CLOSED_EYE_PATHS = { smiling: 'M88 93Q96 82 104 93', sleeping: 'M88 91Q96 99 104 91' };

export const Ear = memo(function Ear({ ear }) {
  return (
    <>
      <Path d={ear.path} fill={ear.color} />
      {ear.innerPath && <Path d={ear.innerPath} fill={ear.innerColor} />}
    </>
  );
});

export const Eyes = memo(function Eyes({ shape }) {
  if (shape !== 'open') {
    return (
      <MirroredPair>
        <Path
          d={CLOSED_EYE_PATHS[shape]}
          fill="none"
          stroke={FEATURE_COLOR}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </MirroredPair>
    );
  }
  return [96, 144].map((centerX) => (
    <G key={centerX}>
      <Ellipse cx={centerX} cy={90} rx={7.8} ry={8.8} fill={FEATURE_COLOR} />
      <Circle cx={centerX + 2.6} cy={86.5} r={2.9} fill="#FFFFFF" />
      <Circle cx={centerX - 2.6} cy={93.6} r={1.3} fill="#FFFFFF" opacity={0.8} />
    </G>
  ));
});

export const Face = memo(function Face({ breedStyle, isMouthOpen = false }) {
  const { coatColor, markingColor, markingPath, forehead } = breedStyle;
  return (
    <>
      <Path
        d="M120 36C152 36 172 55 177 86C183 120 158 141 120 141C82 141 57 120 63 86C68 55 88 36 120 36Z"
        fill={coatColor}
      />
      {forehead && <Path d={forehead.path} fill={forehead.color} />}
      <Path d={markingPath} fill={markingColor} />
      <MirroredPair>
        <Ellipse
          cx={96}
          cy={71}
          rx={6}
          ry={3.8}
          fill={markingColor}
          opacity={0.85}
          transform="rotate(-14 96 71)"
        />
        <Ellipse cx={83} cy={108} rx={8.5} ry={5.5} fill="#EE8C7A" opacity={0.38} />
      </MirroredPair>
      {isMouthOpen && <OpenMouth />}
      <Path
        d="M120 110V115M106 115Q113 123 120 115Q127 123 134 115"
        fill="none"
        stroke={FEATURE_COLOR}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M110 101Q120 96.5 130 101Q132 107 122.5 111.5Q120 112.6 117.5 111.5Q108 107 110 101Z"
        fill={FEATURE_COLOR}
      />
      <Ellipse cx={117} cy={101.8} rx={3.4} ry={1.4} fill="#FFFFFF" opacity={0.45} />
    </>
  );
});

function OpenMouth() {
  return (
    <>
      <Path
        d="M108 117.5Q114 121.5 120 115Q126 121.5 132 117.5C131 129 126 133 120 133C114 133 109 129 108 117.5Z"
        fill="#6B3138"
      />
      <Path
        d="M112.5 125Q120 120 127.5 125C129 135 125 140 120 140C115 140 111 135 112.5 125Z"
        fill="#EE8C8C"
      />
      <Path d="M120 125V132" stroke="#D76E73" strokeWidth={1.6} strokeLinecap="round" />
    </>
  );
}
