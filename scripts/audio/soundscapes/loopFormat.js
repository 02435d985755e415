export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
/** Exactly 3,000 AAC packets at SAMPLE_RATE, so the encoder adds no padding. */
export const LOOP_DURATION_SEC = 64;
/** A frame is one sample per channel. A loop is a Float32Array of interleaved frames. */
export const LOOP_FRAME_COUNT = LOOP_DURATION_SEC * SAMPLE_RATE;
export const PCM_FORMAT_ARGUMENTS = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', CHANNEL_COUNT];
export const PCM_INPUT_ARGUMENTS = [...PCM_FORMAT_ARGUMENTS, '-i', '-'];

export function createSilentLoop() {
  return new Float32Array(LOOP_FRAME_COUNT * CHANNEL_COUNT);
}

/** Returns `loop` preceded by its last frameCount frames and followed by its first frameCount. */
export function padCircularly(loop, frameCount) {
  const paddingLength = frameCount * CHANNEL_COUNT;
  const samples = new Float32Array(loop.length + 2 * paddingLength);
  samples.set(loop.subarray(-paddingLength));
  samples.set(loop, paddingLength);
  samples.set(loop.subarray(0, paddingLength), paddingLength + loop.length);
  return samples;
}
