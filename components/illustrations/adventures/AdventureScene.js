import { memo } from 'react';
import Svg from 'react-native-svg';

import { CloverMeadow } from './CloverMeadow.js';
import { LilyPond } from './LilyPond.js';
import { MarketLane } from './MarketLane.js';
import { SeashellCove } from './SeashellCove.js';
import { StarlightPeak } from './StarlightPeak.js';
import { WhisperWoods } from './WhisperWoods.js';

const DRAWINGS_BY_LOCATION_ID = {
  cloverMeadow: CloverMeadow,
  seashellCove: SeashellCove,
  whisperWoods: WhisperWoods,
  lilyPond: LilyPond,
  marketLane: MarketLane,
  starlightPeak: StarlightPeak,
};

/** Crops to fill `width` × `height`, anchored at the bottom center, where the puppy is overlaid. */
export const AdventureScene = memo(function AdventureScene({ locationId, width, height }) {
  const Drawing = DRAWINGS_BY_LOCATION_ID[locationId];
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 350 200"
      preserveAspectRatio="xMidYMax slice"
    >
      <Drawing />
    </Svg>
  );
});
