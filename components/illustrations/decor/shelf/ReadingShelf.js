import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Leaf } from '../../shapes/Leaf.js';
import { Stroke } from '../../shapes/Stroke.js';
import { ShelfBoard } from './ShelfBoard.js';

export const ReadingShelf = memo(function ReadingShelf() {
  return (
    <G>
      <Rect x={12} y={34} width={11} height={40} rx={2} fill="#46659A" />
      <Rect x={24} y={40} width={9} height={34} rx={2} fill="#C4614B" />
      <Rect x={34} y={31} width={12} height={43} rx={2} fill="#D9AC55" />
      <Stroke d="M14 42h7M26 47h5M37 39h6M37 66h6" color="#FFFFFF" width={2} opacity={0.6} />
      <Leaf x={73} y={58} angle={-28} length={26} color="#6FA384" />
      <Leaf x={73} y={58} angle={26} length={25} color="#5B9276" />
      <Leaf x={73} y={58} angle={0} length={32} color="#7FB291" />
      <Path d="M62 56h22l-3 18H65Z" fill="#FFFAF1" />
      <Path d="M63 62h20l-.7 4H63.7Z" fill="#DE9F86" />
      <ShelfBoard />
    </G>
  );
});
