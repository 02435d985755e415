import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runProgram } from './programs.js';

const CACHE_DIRECTORY = path.resolve('.cache/voice');
const VOICE_PATH =
  '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice';
const ENGINE_ARGUMENTS = ['-m', VOICE_PATH, '-p', 184, '-fm', -1, '-g', -6];
const SOX_EFFECTS = 'highpass 80 treble -6 5000 lowpass 9000 reverb 20 70 30 0 12 -10'.split(' ');

function getWavPath(sentence) {
  const cacheKey = JSON.stringify([sentence, ENGINE_ARGUMENTS, SOX_EFFECTS]);
  return path.join(CACHE_DIRECTORY, `${createHash('sha256').update(cacheKey).digest('hex')}.wav`);
}

function createLabelExpression(sentence) {
  // Festival reads ASCII only, and its string syntax matches JSON's.
  const text = JSON.stringify(sentence.replaceAll('’', "'").replaceAll(/[“”]/g, ''));
  const labelPath = JSON.stringify(`${getWavPath(sentence)}.lab`);
  return `(hts_dump_feats (SynthText ${text}) hts_feats_list ${labelPath})`;
}

function renderWav(wavPath) {
  const [labelPath, rawPath, filteredPath] = ['lab', 'raw.wav', 'filtered.wav'].map(
    (suffix) => `${wavPath}.${suffix}`,
  );
  runProgram('hts_engine', [...ENGINE_ARGUMENTS, '-ow', rawPath, labelPath]);
  runProgram('sox', ['-R', rawPath, filteredPath, ...SOX_EFFECTS]);
  renameSync(filteredPath, wavPath);
  rmSync(labelPath);
  rmSync(rawPath);
}

/** Returns the path of one WAV file per sentence. Recordings of a voice actor can replace this step. */
export function synthesizeSentences(sentences) {
  const missingSentences = [...new Set(sentences)].filter(
    (sentence) => !existsSync(getWavPath(sentence)),
  );
  if (missingSentences.length > 0) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    runProgram('festival', [
      '-b',
      '(voice_cmu_us_slt_arctic_hts)',
      ...missingSentences.map(createLabelExpression),
    ]);
    missingSentences.map(getWavPath).forEach(renderWav);
  }
  return sentences.map(getWavPath);
}
