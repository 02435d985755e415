import { memo } from 'react';
import Svg from 'react-native-svg';

import { DRAWINGS_BY_DECOR_ID } from './decorDrawings.js';

export const DecorArtwork = memo(function DecorArtwork({ decorId, size }) {
  const Drawing = DRAWINGS_BY_DECOR_ID[decorId];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Drawing />
    </Svg>
  );
});
