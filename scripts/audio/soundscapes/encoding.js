import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { measureLoudness, runFfmpeg } from '../programs.js';
import { LOOP_FRAME_COUNT, padCircularly, PCM_INPUT_ARGUMENTS, SAMPLE_RATE } from './loopFormat.js';

const TARGET_LOUDNESS_LUFS = -26;
const FRAMES_PER_PACKET = 1024;
const PADDING_PACKET_COUNT = 16;
const ENCODER_DELAY_PACKET_COUNT = 1;
// With perceptual noise substitution, the decoder generates different noise on each side of the seam.
const CODEC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '128k', '-aac_pns', 0];

function splitAdtsPackets(stream) {
  const packets = [];
  let offset = 0;
  while (offset < stream.length) {
    // Bits 30 to 42 of an ADTS header contain the packet's length in bytes.
    const packetLength = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    packets.push(stream.subarray(offset, offset + packetLength));
    offset += packetLength;
  }
  return packets;
}

/** Encodes with circular padding, so that no returned packet overlaps silence. */
function encodePackets(loop) {
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(PCM_INPUT_ARGUMENTS, loop);
  const { stdout } = runFfmpeg(
    [...PCM_INPUT_ARGUMENTS, '-af', `volume=${gainDb}dB`, ...CODEC_ARGUMENTS, '-f', 'adts', '-'],
    padCircularly(loop, PADDING_PACKET_COUNT * FRAMES_PER_PACKET),
  );
  const startIndex = ENCODER_DELAY_PACKET_COUNT + PADDING_PACKET_COUNT;
  return splitAdtsPackets(stdout).slice(
    startIndex,
    startIndex + LOOP_FRAME_COUNT / FRAMES_PER_PACKET,
  );
}

/**
 * Writes `loop` as stereo AAC with no click at the seam. A decoder overlaps each packet with the
 * previous one, so a copy of the last packet primes it, at a negative timestamp that players skip.
 */
export function writeLoop({ loop, outputPath }) {
  const packets = encodePackets(loop);
  const inputArguments = ['-itsoffset', -FRAMES_PER_PACKET / SAMPLE_RATE, '-f', 'aac', '-i', '-'];
  mkdirSync(path.dirname(outputPath), { recursive: true });
  runFfmpeg(
    [...inputArguments, '-c:a', 'copy', '-movflags', '+faststart', '-bitexact', outputPath],
    Buffer.concat([packets.at(-1), ...packets]),
  );
}
