import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { GradientRect } from '../../shapes/GradientRect.js';
import { Sparkle } from '../../shapes/Sparkle.js';
import { Stroke } from '../../shapes/Stroke.js';

export const DeepHush = memo(function DeepHush() {
  return (
    <G>
      <GradientRect width={350} height={200} topColor="#25587A" bottomColor="#0F1F3A" />
      <Path
        d="M120 0h26L96 200H30ZM170 0h32l14 200h-76ZM228 0h18l84 200h-52Z"
        fill="#BFE3F0"
        opacity={0.05}
      />
      {/* Whale */}
      <Path
        d="M90 106c0-30 32-40 62-36c36 5 54 34 76 26q10-4 11-16q-16-4-18-20q16 0 23 11q8-10 23-8q-2 15-17 18c0 40-44 60-94 60c-38 0-66-10-66-35Z"
        fill="#6C9BC0"
      />
      <Path d="M91 113q26 9 56 3q34 16 72 9q-26 16-63 16c-34 0-60-8-65-28Z" fill="#CFE2EC" />
      <Stroke d="M104 124q18 6 40 3M120 133q14 3 28 2" color="#9DBFD6" width={1.2} />
      <Path d="M152 120q4 28 32 34q2-22-12-34Z" fill="#5584AC" />
      <Stroke d="M122 103q6 6 12 0" color="#16294A" width={2.2} />
      <Stroke d="M146 82h.1M156 86h.1M164 83h.1M172 91h.1" color="#A9CBE0" width={3} />
      <G fill="#CFE2EC" fillOpacity={0.45}>
        <Circle cx={124} cy={60} r={2.5} />
        <Circle cx={116} cy={46} r={4} />
        <Circle cx={126} cy={28} r={5.5} />
        <Circle cx={40} cy={84} r={2} />
        <Circle cx={304} cy={52} r={2.5} />
        <Circle cx={312} cy={38} r={1.5} />
      </G>
      {/* Seabed */}
      <Stroke
        d="M28 196q-10-18 0-32t-2-32M46 196q8-14 0-26t2-20M88 198q-8-12 0-22t0-16M262 198q8-14 0-26t2-22M304 196q-10-18 0-34t-2-36M322 196q8-14 0-26t2-18"
        color="#245866"
        width={5}
      />
      <Path d="M0 186Q70 174 160 190T350 182V200H0Z" fill="#0B172D" />
      <Sparkle x={226} y={156} radius={3} color="#8FDBD4" />
      <Sparkle x={122} y={166} radius={2.5} color="#8FDBD4" />
      <Sparkle x={200} y={44} radius={2.5} color="#8FDBD4" />
    </G>
  );
});
