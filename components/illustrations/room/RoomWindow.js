import { memo, useId } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes/Stroke.js';
import { Curtain } from './Curtain.js';
import { DayView } from './DayView.js';
import { DuskView } from './DuskView.js';
import { NightView } from './NightView.js';

const FRAME_PATH = 'M135 250V160a60 60 0 0 1 120 0v90Z';
const VIEWS_BY_TIME_OF_DAY = { day: DayView, dusk: DuskView, night: NightView };

export const RoomWindow = memo(function RoomWindow({ timeOfDay, palette }) {
  const clipPathId = useId();
  const OutdoorView = VIEWS_BY_TIME_OF_DAY[timeOfDay];
  return (
    <G>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={FRAME_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        <OutdoorView />
      </G>
      <Stroke d={FRAME_PATH} color={palette.windowFrame} width={8} />
      <Stroke d="M195 100V250M135 182H255" color={palette.windowFrame} width={4} />
      <Curtain color={palette.curtain} />
      <G transform="translate(390 0) scale(-1 1)">
        <Curtain color={palette.curtain} />
      </G>
      <Rect x={108} y={88} width={174} height={5} rx={2.5} fill="#B98755" />
    </G>
  );
});
