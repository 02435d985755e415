import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { CrescentMoon } from '../shapes/CrescentMoon.js';
import { Glow } from '../shapes/Glow.js';
import { GradientRect } from '../shapes/GradientRect.js';
import { PawPrint } from '../shapes/PawPrint.js';
import { PineTree } from '../shapes/PineTree.js';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';

export const StarlightPeak = memo(function StarlightPeak() {
  return (
    <G>
      <GradientRect width={350} height={170} topColor="#1F2C52" bottomColor="#9791C2" />
      {/* Aurora, moon and stars */}
      <Path
        d="M0 52C70 0 130 70 210 30S310 8 350 22V46C300 26 270 34 214 54S80 30 0 76Z"
        fill="#8FDBC4"
        opacity={0.18}
      />
      <Path
        d="M0 66C76 20 134 78 212 44S308 22 350 36V46C300 26 270 34 214 54S80 30 0 76Z"
        fill="#8FDBC4"
        opacity={0.25}
      />
      <CrescentMoon x={56} y={36} radius={13} />
      <Sparkle x={118} y={26} radius={4} />
      <Sparkle x={176} y={18} radius={2.5} />
      <Sparkle x={214} y={66} radius={3} />
      <Sparkle x={310} y={54} radius={4} />
      <Sparkle x={20} y={86} radius={2.5} />
      {/* Mountains and trees */}
      <Path d="M0 138L82 68l68 62l34-24l26 16l54-54l86 72v30H0Z" fill="#36446F" />
      <Path
        d="M82 68l26 24l-14-3l-9 10l-9-10l-19 1ZM264 68l28 23l-16-2l-10 10l-8-11l-16 2Z"
        fill="#DCE3F2"
      />
      <Path d="M0 144Q80 128 170 146T350 138V200H0Z" fill="#BCC8E2" />
      <PineTree x={26} y={104} height={60} color="#35606A" hasSnow />
      <PineTree x={60} y={118} height={44} color="#41727A" hasSnow />
      <PineTree x={332} y={108} height={50} color="#35606A" hasSnow />
      {/* Cabin */}
      <Rect x={296} y={112} width={7} height={16} rx={1} fill="#6E4A36" />
      <Path d="M260 162V134l24-18l24 18v28Z" fill="#96683F" />
      <Stroke d="M255 137l29-22l29 22" color="#F3F6FB" width={6} />
      <Glow x={284} y={143} radius={20} />
      <Rect x={277} y={136} width={14} height={14} rx={2} fill="#FCE09A" />
      <Stroke d="M284 136v14M277 143h14" color="#96683F" width={1.3} />
      {/* Foreground */}
      <Path d="M0 170Q130 146 350 164V200H0Z" fill="#E9EEF7" />
      <PawPrint x={44} y={188} scale={0.8} angle={75} color="#BCC8E2" />
      <PawPrint x={68} y={178} scale={0.8} angle={75} color="#BCC8E2" />
      <PawPrint x={92} y={187} scale={0.8} angle={80} color="#BCC8E2" />
    </G>
  );
});
