import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { measureLoudness, runFfmpeg, runProgram } from './programs.js';
import { synthesizeSentences } from './synthesis.js';

const SAMPLE_RATE = 32_000;
const BYTES_PER_MS = (2 * SAMPLE_RATE) / 1000;
const TARGET_LOUDNESS_LUFS = -19;
const PCM_INPUT_ARGUMENTS = ['-f', 's16le', '-ar', SAMPLE_RATE, '-ac', 1, '-i', '-'];

/** Decodes a WAV file into { pcm, durationMs }. */
function readClip(wavPath) {
  const { stdout: pcm } = runProgram('sox', [
    '-R',
    wavPath,
    '-t',
    's16',
    '-r',
    SAMPLE_RATE,
    '-c',
    1,
    '-',
  ]);
  return { pcm, durationMs: Math.ceil(pcm.length / BYTES_PER_MS) };
}

/** Returns each item of `sentences` with `clip`, the speech of its `text`. */
export function addClips(sentences) {
  const wavPaths = synthesizeSentences(sentences.map(({ text }) => text));
  return sentences.map((sentence, index) => ({ ...sentence, clip: readClip(wavPaths[index]) }));
}

/**
 * Writes a mono AAC track of exactly durationMs. `cues` is an ordered array of { clip, startMs }.
 * A track loops without a gap when durationMs is a multiple of 32, the length of one AAC frame.
 */
export function writeTimedTrack({ cues, durationMs, outputPath }) {
  const pcm = Buffer.alloc(durationMs * BYTES_PER_MS);
  cues.forEach(({ clip, startMs }, index) => {
    const limitMs = cues[index + 1]?.startMs ?? durationMs;
    if (startMs + clip.durationMs > limitMs) {
      throw new Error(
        `${outputPath}: the cue at ${startMs} ms lasts ${clip.durationMs} ms, past ${limitMs} ms`,
      );
    }
    clip.pcm.copy(pcm, Math.round(startMs) * BYTES_PER_MS);
  });

  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(PCM_INPUT_ARGUMENTS, pcm);
  const filter = `volume=${gainDb}dB,alimiter=limit=0.84:level=false`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  runFfmpeg(
    [
      ...PCM_INPUT_ARGUMENTS,
      '-af',
      filter,
      '-c:a',
      'aac',
      '-b:a',
      '48k',
      '-movflags',
      '+faststart',
      '-bitexact',
      outputPath,
    ],
    pcm,
  );
}

/** Converts `segments`, an array of { clip, pauseMs }, to consecutive cues from startMs to endMs. */
export function sequenceSegments(segments, startMs = 0) {
  const cues = [];
  let endMs = startMs;
  for (const { clip, pauseMs } of segments) {
    cues.push({ clip, startMs: endMs });
    endMs += clip.durationMs + pauseMs;
  }
  return { cues, endMs };
}

/** Writes `segments` one after another, and returns the duration in ms. */
export function writeSequentialTrack({ segments, outputPath }) {
  const { cues, endMs } = sequenceSegments(segments);
  writeTimedTrack({ cues, durationMs: endMs, outputPath });
  return endMs;
}
