import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

export const ShelfBoard = memo(function ShelfBoard() {
  return (
    <G>
      <Path d="M18 80v9l9-9ZM82 80v9l-9-9Z" fill="#A07143" />
      <Rect x={2} y={73} width={96} height={7} rx={3.5} fill="#B98755" />
    </G>
  );
});
