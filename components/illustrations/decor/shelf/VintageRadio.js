import { memo } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { MusicNote } from '../../shapes/MusicNote.js';
import { Stroke } from '../../shapes/Stroke.js';
import { ShelfBoard } from './ShelfBoard.js';

export const VintageRadio = memo(function VintageRadio() {
  return (
    <G>
      <Stroke d="M26 34L15 12" color="#9AA5B1" width={1.6} />
      <Circle cx={15} cy={12} r={2.2} fill="#D9AC55" />
      <Stroke d="M37 34v-3q0-4 4-4H59q4 0 4 4v3" color="#8A6A48" width={3} />
      <Stroke d="M25 70v2M75 70v2" color="#8A6A48" width={5} />
      <Rect x={13} y={33} width={74} height={38} rx={11} fill="#5C9C93" />
      <Circle cx={34} cy={52} r={14} fill="#FCF0D8" />
      <Stroke d="M27 44H41M24 48H44M23 52H45M24 56H44M27 60H41" color="#D2B487" width={1.7} />
      <Rect x={53} y={40} width={27} height={11} rx={4} fill="#FCE5A4" />
      <Stroke d="M58 44v3M62 44v3M71 44v3M75 44v3" color="#B98B38" width={1} />
      <Stroke d="M66.5 42v7" color="#C4614B" width={1.7} />
      <Circle cx={59} cy={60} r={4.5} fill="#FCF5E9" />
      <Circle cx={74} cy={60} r={4.5} fill="#FCF5E9" />
      <Stroke d="M59 60l-2-2M74 60l2-2" color="#8A6A48" width={1.3} />
      <MusicNote x={76} y={24} color="#D4765F" />
      <ShelfBoard />
    </G>
  );
});
