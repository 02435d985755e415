import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { FEATURE_COLOR } from './breedStyles.js';
import { MirroredPair } from './Rig.js';

const TOE_STROKE = {
  stroke: FEATURE_COLOR,
  strokeOpacity: 0.2,
  strokeWidth: 1.8,
  strokeLinecap: 'round',
};

export function GroundShadow({ centerX, radiusX }) {
  return <Ellipse cx={centerX} cy={221} rx={radiusX} ry={9} fill="#1C2B3A" opacity={0.13} />;
}

export const Tail = memo(function Tail({ breedStyle: { tail, markingColor } }) {
  return (
    <>
      <Path d={tail.path} fill={tail.color} />
      <Path d={tail.tipPath} fill={markingColor} />
    </>
  );
});

export const SittingBody = memo(function SittingBody({
  breedStyle: { coatColor, haunchColor, markingColor, bandanaColor },
}) {
  return (
    <>
      <MirroredPair>
        <Path d="M90 166C68 166 56 186 59 206L66 218H100Z" fill={haunchColor} />
        <Path
          d="M52 214C52 205 61 202 70 202C80 202 88 207 88 214Q88 220 80 220H59Q52 220 52 214Z"
          fill={markingColor}
        />
        <Path d="M61 214V219M68 214V219" {...TOE_STROKE} />
      </MirroredPair>
      <Path d="M89 126C77 150 76 186 84 214H156C164 186 163 150 151 126Z" fill={coatColor} />
      <Path d="M98 132C96 160 106 182 120 192C134 182 144 160 142 132Z" fill={markingColor} />
      <Path d="M120 190Q115 196 115 214H125Q125 196 120 190Z" fill={FEATURE_COLOR} opacity={0.16} />
      <MirroredPair>
        <Path
          d="M86 214C86 205 93 201 102 201C111 201 117 206 117 214Q117 223 108 223H95Q86 223 86 214Z"
          fill={markingColor}
        />
        <Path d="M97 216V222M106 216V222" {...TOE_STROKE} />
      </MirroredPair>
      <Path
        d="M84 130Q120 146 156 130L158 139Q141 160 123 169Q120 170.5 117 169Q99 160 82 139Z"
        fill={bandanaColor}
      />
      <G fill="#FFFFFF" opacity={0.7}>
        <Circle cx={120} cy={158} r={1.9} />
        <MirroredPair>
          <Circle cx={108} cy={150} r={1.6} />
          <Circle cx={96} cy={143} r={1.3} />
        </MirroredPair>
      </G>
    </>
  );
});

export const LyingBody = memo(function LyingBody({
  breedStyle: { coatColor, haunchColor, markingColor },
}) {
  return (
    <>
      <Path
        d="M56 218C56 176 104 146 152 146C192 146 214 174 212 202Q211 218 194 218Z"
        fill={coatColor}
      />
      <Path
        d="M56 218C56 180 96 151 140 146.5C150 170 150 200 132 218Z"
        fill={FEATURE_COLOR}
        opacity={0.1}
      />
      <Path
        d="M156 218C148 196 160 174 182 174C202 174 213 188 212 203Q211 218 194 218Z"
        fill={haunchColor}
      />
      <LyingPaw left={146} color={markingColor} />
    </>
  );
});

export function LyingPaw({ left, color }) {
  return (
    <G transform={`translate(${left} 0)`}>
      <Path
        d="M0 214C0 206 8 203 17 203C26 203 33 207 33 214Q33 222 25 222H8Q0 222 0 214Z"
        fill={color}
      />
      <Path d="M11 215V221M20 215V221" {...TOE_STROKE} />
    </G>
  );
}
