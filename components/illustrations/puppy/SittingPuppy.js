import { useOscillation } from '../../../hooks/useOscillation.js';
import { interpolateRange } from '../../../utils/animation.js';
import { GroundShadow, SittingBody, Tail } from './BodyParts.js';
import { Ear, Eyes, Face } from './HeadParts.js';
import { MIRROR_TRANSFORM, RigJoint, RigLayer } from './Rig.js';
import { SITTING_POSES } from './sittingPoses.js';

export function SittingPuppy({ breedStyle, pose, size, isAnimated }) {
  const { wagPeriodMs, headTilt, isHopping = false } = SITTING_POSES[pose];
  const breathValue = useOscillation({ periodMs: 3600, isRunning: isAnimated });
  const wagValue = useOscillation({ periodMs: wagPeriodMs, isRunning: isAnimated });
  const hopValue = useOscillation({
    periodMs: 440,
    delayMs: 700,
    isRunning: isAnimated && isHopping,
  });

  return (
    <>
      <RigLayer>
        <GroundShadow centerX={120} radiusX={74} />
      </RigLayer>
      <RigJoint
        size={size}
        pivot={[120, 220]}
        transform={[{ translateY: interpolateRange(hopValue, 0, -0.05 * size) }]}
      >
        <RigJoint
          size={size}
          pivot={[166, 196]}
          transform={[{ rotate: interpolateRange(wagValue, '0deg', '13deg') }]}
        >
          <RigLayer>
            <Tail breedStyle={breedStyle} />
          </RigLayer>
        </RigJoint>
        <RigJoint
          size={size}
          pivot={[120, 220]}
          transform={[{ scale: interpolateRange(breathValue, 1, 1.025) }]}
        >
          <RigLayer>
            <SittingBody breedStyle={breedStyle} />
          </RigLayer>
        </RigJoint>
        <RigJoint
          size={size}
          pivot={[120, 136]}
          transform={[
            { translateY: interpolateRange(breathValue, 0, -0.008 * size) },
            { rotate: interpolateRange(breathValue, ...headTilt) },
          ]}
        >
          <Head
            breedStyle={breedStyle}
            pose={pose}
            size={size}
            earLiftValue={hopValue}
            isAnimated={isAnimated}
          />
        </RigJoint>
      </RigJoint>
    </>
  );
}

function Head({ breedStyle, pose, size, earLiftValue, isAnimated }) {
  const { ear } = breedStyle;
  const { eyeShape, isMouthOpen } = SITTING_POSES[pose];
  const blinkValue = useOscillation({
    periodMs: 220,
    delayMs: 3800,
    isRunning: isAnimated && eyeShape === 'open',
  });
  const ears = (
    <>
      <RigJoint
        size={size}
        pivot={[90, 46]}
        transform={[{ rotate: interpolateRange(earLiftValue, '0deg', '6deg') }]}
      >
        <RigLayer>
          <Ear ear={ear} />
        </RigLayer>
      </RigJoint>
      <RigJoint
        size={size}
        pivot={[150, 46]}
        transform={[{ rotate: interpolateRange(earLiftValue, '0deg', '-6deg') }]}
      >
        <RigLayer transform={MIRROR_TRANSFORM}>
          <Ear ear={ear} />
        </RigLayer>
      </RigJoint>
    </>
  );

  return (
    <>
      {ear.isUpright && ears}
      <RigLayer>
        <Face breedStyle={breedStyle} isMouthOpen={isMouthOpen} />
      </RigLayer>
      <RigJoint
        size={size}
        pivot={[120, 90]}
        transform={[{ scaleY: interpolateRange(blinkValue, 1, 0.1) }]}
      >
        <RigLayer>
          <Eyes shape={eyeShape} />
        </RigLayer>
      </RigJoint>
      {!ear.isUpright && ears}
    </>
  );
}
