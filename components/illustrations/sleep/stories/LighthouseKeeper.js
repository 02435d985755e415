import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Cloud } from '../../shapes/Cloud.js';
import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Glow } from '../../shapes/Glow.js';
import { GradientRect } from '../../shapes/GradientRect.js';
import { Stroke } from '../../shapes/Stroke.js';
import { NightSky } from '../NightSky.js';

export const LighthouseKeeper = memo(function LighthouseKeeper() {
  const beamGradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={beamGradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor="#FCE5A4" stopOpacity={0} />
          <Stop offset={1} stopColor="#FCE5A4" stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      <NightSky topColor="#141F3A" bottomColor="#4A5486" height={130} />
      <CrescentMoon x={182} y={24} radius={11} />
      <Cloud x={18} y={92} scale={1.1} color="#4B5688" />
      <Cloud x={286} y={80} scale={1} color="#4B5688" />
      <Path d="M234 49L30 30V98L234 55Z" fill={`url(#${beamGradientId})`} />
      {/* The sea and the cliff stay dark below y = 133, where light text is overlaid. */}
      <Path d="M0 124Q30 110 62 118T112 124Z" fill="#2F3C68" />
      <GradientRect y={123} width={350} height={77} topColor="#26365F" bottomColor="#18244A" />
      <Stroke d="M44 129h20M108 130h34M156 128h14" color="#5B689B" width={1.2} />
      <Path d="M125 103v17h-11ZM127 108l8 12h-8Z" fill="#C9CBDD" />
      <Path d="M112 122h26l-4 5h-18Z" fill="#131D35" />
      <Path d="M168 200Q178 128 216 119Q280 110 350 134V200Z" fill="#131D35" />
      {/* Cottage */}
      <Path d="M244 105h21v15h-21Z" fill="#B9B9C8" />
      <Path d="M242 95h14v-5h4v5h2l6 11h-26Z" fill="#8F4A42" />
      <Rect x={253} y={109} width={6} height={6} rx={1} fill="#FCE5A4" />
      {/* Tower */}
      <Glow x={234} y={52} radius={20} />
      <Path d="M221 120l5-59h16l5 59Z" fill="#E9E4DA" />
      <Path d="M225 73h18l.9 11h-19.8ZM223 96h22l.9 11h-23.8Z" fill="#C4614B" />
      <Path d="M238 61h4l5 59h-7Z" fill="#131D35" opacity={0.14} />
      <Path d="M231 121v-7a3 3 0 0 1 6 0v7ZM232.5 87h3v5h-3Z" fill="#35507A" />
      <Rect x={227} y={45} width={14} height={14} fill="#FCE5A4" />
      <Path d="M223 46l11-11l11 11ZM222 58h24v4h-24Z" fill="#131D35" />
      <Circle cx={234} cy={34} r={1.8} fill="#131D35" />
    </G>
  );
});
