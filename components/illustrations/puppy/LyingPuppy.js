import { G } from 'react-native-svg';
import { useOscillation } from '../../../hooks/useOscillation.js';
import { interpolateRange } from '../../../utils/animation.js';
import { GroundShadow, LyingBody, LyingPaw, Tail } from './BodyParts.js';
import { Ear, Eyes, Face } from './HeadParts.js';
import { MirroredPair, RigJoint, RigLayer } from './Rig.js';

export function LyingPuppy({ breedStyle, size, isAnimated, breathValue }) {
  const ownBreathValue = useOscillation({ periodMs: 5200, isRunning: isAnimated && !breathValue });
  const scaleY = interpolateRange(breathValue ?? ownBreathValue, 1, 1.12);
  const { ear, markingColor } = breedStyle;
  const ears = (
    <MirroredPair>
      <Ear ear={ear} />
    </MirroredPair>
  );

  return (
    <>
      <RigLayer>
        <GroundShadow centerX={124} radiusX={102} />
        <G transform="translate(60 44) scale(0.83)">
          <Tail breedStyle={breedStyle} />
        </G>
      </RigLayer>
      <RigJoint size={size} pivot={[150, 220]} transform={[{ scaleY }]}>
        <RigLayer>
          <LyingBody breedStyle={breedStyle} />
        </RigLayer>
      </RigJoint>
      <RigLayer>
        <G transform="translate(-18 91) scale(0.88) rotate(-4 120 136)">
          {ear.isUpright && ears}
          <Face breedStyle={breedStyle} />
          <Eyes shape="sleeping" />
          {!ear.isUpright && ears}
        </G>
        <LyingPaw left={30} color={markingColor} />
        <LyingPaw left={108} color={markingColor} />
      </RigLayer>
    </>
  );
}
