import { useOscillation } from '../../../hooks/useOscillation.js';
import { interpolateRange } from '../../../utils/animation.js';
import { GroundShadow, SittingBody, Tail } from './BodyParts.js';
import { Ear, Eyes, Face } from './HeadParts.js';
import { MIRROR_TRANSFORM, RigJoint, RigLayer } from './Rig.js';
import { SITTING_POSES } from './sittingPoses.js';

export function SittingPuppy({ breedStyle, pose, size, isAnimated }) {
  const { wagPeriodMs, headTilt, isHopping = false } = SITTING_POSES[pose];
  const breath = useOscillation({ periodMs: 3600, isRunning: isAnimated });
  const wag = useOscillation({ periodMs: wagPeriodMs, isRunning: isAnimated });
  const hop = useOscillation({ periodMs: 440, delayMs: 700, isRunning: isAnimated && isHopping });

  return (
    <>
      <RigLayer>
        <GroundShadow centerX={120} radiusX={74} />
      </RigLayer>
      <RigJoint
        size={size}
        pivot={[120, 220]}
        transform={[{ translateY: interpolateRange(hop, 0, -0.05 * size) }]}
      >
        <RigJoint
          size={size}
          pivot={[166, 196]}
          transform={[{ rotate: interpolateRange(wag, '0deg', '13deg') }]}
        >
          <RigLayer>
            <Tail breedStyle={breedStyle} />
          </RigLayer>
        </RigJoint>
        <RigJoint
          size={size}
          pivot={[120, 220]}
          transform={[{ scale: interpolateRange(breath, 1, 1.025) }]}
        >
          <RigLayer>
            <SittingBody breedStyle={breedStyle} />
          </RigLayer>
        </RigJoint>
        <RigJoint
          size={size}
          pivot={[120, 136]}
          transform={[
            { translateY: interpolateRange(breath, 0, -0.008 * size) },
            { rotate: interpolateRange(breath, ...headTilt) },
          ]}
        >
          <Head
            breedStyle={breedStyle}
            pose={pose}
            size={size}
            earLift={hop}
            isAnimated={isAnimated}
          />
        </RigJoint>
      </RigJoint>
    </>
  );
}

function Head({ breedStyle, pose, size, earLift, isAnimated }) {
  const { ear } = breedStyle;
  const { eyeShape, isMouthOpen } = SITTING_POSES[pose];
  const blink = useOscillation({
    periodMs: 220,
    delayMs: 3800,
    isRunning: isAnimated && eyeShape === 'open',
  });
  const ears = (
    <>
      <RigJoint
        size={size}
        pivot={[90, 46]}
        transform={[{ rotate: interpolateRange(earLift, '0deg', '6deg') }]}
      >
        <RigLayer>
          <Ear ear={ear} />
        </RigLayer>
      </RigJoint>
      <RigJoint
        size={size}
        pivot={[150, 46]}
        transform={[{ rotate: interpolateRange(earLift, '0deg', '-6deg') }]}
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
        transform={[{ scaleY: interpolateRange(blink, 1, 0.1) }]}
      >
        <RigLayer>
          <Eyes shape={eyeShape} />
        </RigLayer>
      </RigJoint>
      {!ear.isUpright && ears}
    </>
  );
}
