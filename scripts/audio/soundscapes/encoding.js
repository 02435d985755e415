import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { measureLoudness, runFfmpeg } from '../programs.js';
import { LOOP_FRAME_COUNT, padCircularly, PCM_INPUT_ARGUMENTS } from './loopFormat.js';

const TARGET_LOUDNESS_LUFS = -26;
const FRAMES_PER_PACKET = 1024;
const PADDING_PACKET_COUNT = 16;
const PADDING_FRAME_COUNT = PADDING_PACKET_COUNT * FRAMES_PER_PACKET;
// Perceptual noise substitution would make the decoder generate different noise on each side of the seam.
const CODEC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '128k', '-aac_pns', 0];
const CONTAINER_ARGUMENTS = ['-movflags', '+faststart', '-bitexact'];

/**
 * Writes `loop` as stereo AAC. An encoder that starts and ends on silence leaves a click at the
 * seam, so the loop is encoded with circular padding, whose packets are then dropped. One stays,
 * at a negative timestamp, to prime the decoder.
 */
export function writeLoop({ loop, outputPath }) {
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(PCM_INPUT_ARGUMENTS, loop);
  const audioFilter = `volume=${gainDb}dB,asetpts=N-${PADDING_FRAME_COUNT}`;
  const packetFilter = `noise=amount=0:drop=lt(pts\\,-${FRAMES_PER_PACKET})+gte(pts\\,${LOOP_FRAME_COUNT})`;
  const filterArguments = ['-af', audioFilter, '-bsf:a', packetFilter];

  mkdirSync(path.dirname(outputPath), { recursive: true });
  runFfmpeg(
    [
      ...PCM_INPUT_ARGUMENTS,
      ...filterArguments,
      ...CODEC_ARGUMENTS,
      ...CONTAINER_ARGUMENTS,
      outputPath,
    ],
    padCircularly(loop, PADDING_FRAME_COUNT),
  );
}
