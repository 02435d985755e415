import { measureLoudness, runFfmpeg } from '../programs.js';
import {
  CHANNEL_COUNT,
  createSilentLoop,
  padCircularly,
  PCM_FORMAT_ARGUMENTS,
  PCM_INPUT_ARGUMENTS,
  SAMPLE_RATE,
} from './loopFormat.js';
import { createSeededRandom } from './random.js';

const FILTER_PADDING_FRAME_COUNT = 2 * SAMPLE_RATE;
const REFERENCE_LOUDNESS_LUFS = -30;

/** The filters process the end of the loop first, so their state is continuous at the seam. */
function applyFilters(loop, filters) {
  const { stdout } = runFfmpeg(
    [...PCM_INPUT_ARGUMENTS, '-af', filters.join(','), ...PCM_FORMAT_ARGUMENTS, '-'],
    padCircularly(loop, FILTER_PADDING_FRAME_COUNT),
  );
  const paddingByteCount = FILTER_PADDING_FRAME_COUNT * CHANNEL_COUNT * loop.BYTES_PER_ELEMENT;
  return new Float32Array(stdout.buffer, stdout.byteOffset + paddingByteCount, loop.length);
}

function modulateGain(loop, getGain) {
  return loop.map((sample, index) => {
    const timeSec = Math.floor(index / CHANNEL_COUNT) / SAMPLE_RATE;
    return sample * getGain(timeSec);
  });
}

function renderLayer({ createSource, filters, getGain }, random) {
  const filteredLoop = applyFilters(createSource(random), filters);
  return getGain ? modulateGain(filteredLoop, getGain) : filteredLoop;
}

/**
 * Returns the sum of the layers in `recipe`, an object that maps a layer's name to:
 * - createSource(random): returns a loop
 * - filters: ffmpeg audio filters, applied in order
 * - getGain(timeSec): optional amplitude modulation, periodic over the loop
 * - levelDb: loudness relative to the other layers
 */
export function mixRecipe({ recipe, seed }) {
  const mix = createSilentLoop();
  for (const [layerName, layer] of Object.entries(recipe)) {
    const loop = renderLayer(layer, createSeededRandom(`${seed}/${layerName}`));
    const gainDb =
      REFERENCE_LOUDNESS_LUFS + layer.levelDb - measureLoudness(PCM_INPUT_ARGUMENTS, loop);
    const gain = 10 ** (gainDb / 20);
    loop.forEach((sample, index) => {
      mix[index] += sample * gain;
    });
  }
  return mix;
}
