import { HangingIvy } from './ceiling/HangingIvy.js';
import { HoneyLamp } from './ceiling/HoneyLamp.js';
import { HotAirBalloon } from './ceiling/HotAirBalloon.js';
import { MoonMobile } from './ceiling/MoonMobile.js';
import { PaperLanterns } from './ceiling/PaperLanterns.js';
import { CozyArmchair } from './floor/CozyArmchair.js';
import { Gramophone } from './floor/Gramophone.js';
import { MushroomLamp } from './floor/MushroomLamp.js';
import { PlushElephant } from './floor/PlushElephant.js';
import { RainBoots } from './floor/RainBoots.js';
import { RubberPlant } from './floor/RubberPlant.js';
import { StarryTent } from './floor/StarryTent.js';
import { Sunflowers } from './floor/Sunflowers.js';
import { ToyBasket } from './floor/ToyBasket.js';
import { WoodStove } from './floor/WoodStove.js';
import { BraidedRug } from './rugs/BraidedRug.js';
import { DaisyRug } from './rugs/DaisyRug.js';
import { KilimRug } from './rugs/KilimRug.js';
import { KoiPondRug } from './rugs/KoiPondRug.js';
import { PicnicBlanket } from './rugs/PicnicBlanket.js';
import { CactusTrio } from './shelf/CactusTrio.js';
import { GoldfishBowl } from './shelf/GoldfishBowl.js';
import { ReadingShelf } from './shelf/ReadingShelf.js';
import { TeaSet } from './shelf/TeaSet.js';
import { VintageRadio } from './shelf/VintageRadio.js';
import { CuckooClock } from './wall/CuckooClock.js';
import { FlowerWreath } from './wall/FlowerWreath.js';
import { MountainPrint } from './wall/MountainPrint.js';
import { PawPennant } from './wall/PawPennant.js';
import { WovenRainbow } from './wall/WovenRainbow.js';

/** Each drawing is an SVG group in a 100×100 box. The keys are the ids in content/decor.json. */
export const DRAWINGS_BY_DECOR_ID = {
  pawPennant: PawPennant,
  mountainPrint: MountainPrint,
  wovenRainbow: WovenRainbow,
  flowerWreath: FlowerWreath,
  cuckooClock: CuckooClock,
  cactusTrio: CactusTrio,
  readingShelf: ReadingShelf,
  teaSet: TeaSet,
  vintageRadio: VintageRadio,
  goldfishBowl: GoldfishBowl,
  paperLanterns: PaperLanterns,
  honeyLamp: HoneyLamp,
  hangingIvy: HangingIvy,
  moonMobile: MoonMobile,
  hotAirBalloon: HotAirBalloon,
  rubberPlant: RubberPlant,
  sunflowers: Sunflowers,
  mushroomLamp: MushroomLamp,
  cozyArmchair: CozyArmchair,
  starryTent: StarryTent,
  rainBoots: RainBoots,
  toyBasket: ToyBasket,
  plushElephant: PlushElephant,
  gramophone: Gramophone,
  woodStove: WoodStove,
  braidedRug: BraidedRug,
  picnicBlanket: PicnicBlanket,
  daisyRug: DaisyRug,
  kilimRug: KilimRug,
  koiPondRug: KoiPondRug,
};
