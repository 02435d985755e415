import { memo } from 'react';
import Svg from 'react-native-svg';

import { BackToSleep } from './bodyScans/BackToSleep.js';
import { RoomByRoom } from './bodyScans/RoomByRoom.js';
import { SettlingIn } from './bodyScans/SettlingIn.js';
import { WarmSand } from './bodyScans/WarmSand.js';
import { MoonlitHills } from './MoonlitHills.js';
import { DeepHush } from './soundscapes/DeepHush.js';
import { Fireside } from './soundscapes/Fireside.js';
import { MountainStream } from './soundscapes/MountainStream.js';
import { NightForest } from './soundscapes/NightForest.js';
import { PorchChimes } from './soundscapes/PorchChimes.js';
import { SlowWaves } from './soundscapes/SlowWaves.js';
import { SoftRain } from './soundscapes/SoftRain.js';
import { WinterWind } from './soundscapes/WinterWind.js';
import { BreadForMorning } from './stories/BreadForMorning.js';
import { FirstSnow } from './stories/FirstSnow.js';
import { GlassGarden } from './stories/GlassGarden.js';
import { LighthouseKeeper } from './stories/LighthouseKeeper.js';
import { NightTrain } from './stories/NightTrain.js';
import { SlowBoat } from './stories/SlowBoat.js';

const DRAWINGS_BY_ITEM_ID = {
  'lighthouse-keeper': LighthouseKeeper,
  'night-train': NightTrain,
  'bread-for-morning': BreadForMorning,
  'slow-boat': SlowBoat,
  'glass-garden': GlassGarden,
  'first-snow': FirstSnow,
  'soft-rain': SoftRain,
  'slow-waves': SlowWaves,
  'night-forest': NightForest,
  fireside: Fireside,
  'mountain-stream': MountainStream,
  'winter-wind': WinterWind,
  'porch-chimes': PorchChimes,
  'deep-hush': DeepHush,
  'settling-in': SettlingIn,
  'back-to-sleep': BackToSleep,
  'warm-sand': WarmSand,
  'room-by-room': RoomByRoom,
};

/** Crops to fill `width` × `height`. A square shows x from 75 to 275, which contains each subject. */
export const SleepCover = memo(function SleepCover({ itemId, width, height }) {
  const Drawing = DRAWINGS_BY_ITEM_ID[itemId] ?? MoonlitHills;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 350 200"
      preserveAspectRatio="xMidYMid slice"
    >
      <Drawing />
    </Svg>
  );
});
