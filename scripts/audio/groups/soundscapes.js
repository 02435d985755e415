import { getSleepAudioPath, selectSleepItems } from '../sleepCatalog.js';
import { writeLoop } from '../soundscapes/encoding.js';
import { mixRecipe } from '../soundscapes/mixing.js';
import { DEEP_HUSH } from '../soundscapes/recipes/deepHush.js';
import { FIRESIDE } from '../soundscapes/recipes/fireside.js';
import { MOUNTAIN_STREAM } from '../soundscapes/recipes/mountainStream.js';
import { NIGHT_FOREST } from '../soundscapes/recipes/nightForest.js';
import { PORCH_CHIMES } from '../soundscapes/recipes/porchChimes.js';
import { SLOW_WAVES } from '../soundscapes/recipes/slowWaves.js';
import { SOFT_RAIN } from '../soundscapes/recipes/softRain.js';
import { WINTER_WIND } from '../soundscapes/recipes/winterWind.js';

const RECIPES_BY_ITEM_ID = {
  'soft-rain': SOFT_RAIN,
  'slow-waves': SLOW_WAVES,
  'night-forest': NIGHT_FOREST,
  fireside: FIRESIDE,
  'mountain-stream': MOUNTAIN_STREAM,
  'winter-wind': WINTER_WIND,
  'porch-chimes': PORCH_CHIMES,
  'deep-hush': DEEP_HUSH,
};

export function renderTracks(ids) {
  for (const item of selectSleepItems({ kinds: ['soundscape'], ids })) {
    const loop = mixRecipe({ recipe: RECIPES_BY_ITEM_ID[item.id], seed: item.id });
    writeLoop({ loop, outputPath: getSleepAudioPath(item) });
  }
}
