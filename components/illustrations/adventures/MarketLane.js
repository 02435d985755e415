import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { GradientRect } from '../shapes/GradientRect.js';
import { Stroke } from '../shapes/Stroke.js';

export const MarketLane = memo(function MarketLane() {
  return (
    <G>
      <GradientRect width={350} height={160} topColor="#BFDDE8" bottomColor="#FBEFD5" />
      <Cloud x={128} y={20} scale={0.7} />
      {/* Skyline and street */}
      <Path d="M100 156V104l20-16l20 16v8h24V96h34V70l13-24l13 24v40h30v46Z" fill="#C3CBD8" />
      <Circle cx={211} cy={80} r={6} fill="#FFF7EC" />
      <Rect y={152} width={350} height={48} fill="#E2D2B8" />
      <Stroke
        d="M20 176h14M52 190h16M84 174h12M112 192h14M236 190h16M258 174h12M296 190h16M322 176h14M128 164h10M216 164h10"
        color="#D0BC9C"
        width={5}
      />
      {/* Bakery */}
      <Rect y={48} width={106} height={110} fill="#EDB9A0" />
      <Path d="M0 18H90l24 34H0Z" fill="#B4604A" />
      <Path d="M18 86V70a9 9 0 0 1 18 0V86ZM66 86V70a9 9 0 0 1 18 0V86Z" fill="#FFF7EC" />
      <Stroke d="M17 87H37M65 87H85" color="#6FA384" width={5} />
      <Rect x={10} y={112} width={52} height={34} rx={3} fill="#FFF0CE" />
      <Path d="M15 143c0-15 22-15 22 0Z" fill="#CE9152" />
      <Stroke d="M44 141l4-16M53 141l3-14" color="#DDA662" width={6} />
      <Stroke d="M22 135l2 4M28 134l2 4" color="#FFF0CE" width={1.3} />
      <Rect x={72} y={114} width={24} height={44} rx={3} fill="#8A5A38" />
      <Circle cx={77} cy={138} r={1.8} fill="#F0C977" />
      <Path d="M0 98H104l4 16H0Z" fill="#FFF9EE" />
      <Path
        d="M0 98H12v16a6 6 0 0 1-12 0ZM24 98H36v16a6 6 0 0 1-12 0ZM48 98H60v16a6 6 0 0 1-12 0ZM71 98H82l2 16a6 6 0 0 1-12 0ZM93 98h11l4 16a6 6 0 0 1-12 0Z"
        fill="#CF6B54"
      />
      {/* House */}
      <Path d="M252 158V56L302 20l48 36V158Z" fill="#93B8AE" />
      <Stroke d="M246 60L302 19l54 40" color="#46608C" width={7} />
      <Circle cx={302} cy={58} r={11} fill="#FFF7EC" />
      <Stroke d="M302 47V69M291 58h22" color="#93B8AE" width={1.8} />
      {/* Fruit stall */}
      <Stroke d="M262 108v54M336 108v54" color="#8A6A48" width={3} />
      <Path
        d="M264 90h70l10 18a7.5 7.5 0 0 1-15 0a7.5 7.5 0 0 1-15 0a7.5 7.5 0 0 1-15 0a7.5 7.5 0 0 1-15 0a7.5 7.5 0 0 1-15 0a7.5 7.5 0 0 1-15 0Z"
        fill="#F0C977"
      />
      <Stroke
        d="M272 139h.1M281 139h.1M290 139h.1M276.5 132h.1M285.5 132h.1"
        color="#C4614B"
        width={9}
      />
      <Stroke
        d="M308 139h.1M317 139h.1M326 139h.1M312.5 132h.1M321.5 132h.1"
        color="#F09E58"
        width={9}
      />
      <Rect x={258} y={141} width={82} height={22} rx={3} fill="#C99B62" />
      <Stroke d="M260 152h78M299 142v20" color="#AD7E47" width={1.4} />
      {/* Bunting */}
      <Path d="M112 55l12 3l-8 10ZM226 61l12-2l-4 12Z" fill="#E5977F" />
      <Path d="M134 60l12 2l-7 11ZM203 64l12-1l-5 12Z" fill="#F0C977" />
      <Path d="M157 63l12 1l-7 11Z" fill="#5C9C93" />
      <Path d="M180 64.5h12l-6 11Z" fill="#A9A4D6" />
      <Stroke d="M106 53Q176 74 250 57" color="#8A6A48" width={1} />
    </G>
  );
});
