import { spawnSync } from 'node:child_process';

/** Runs an external program and returns { stdout, stderr } as Buffers. Throws when it fails. */
export function runProgram(programName, programArguments, input) {
  const result = spawnSync(programName, programArguments.map(String), {
    input,
    maxBuffer: Infinity,
  });
  if (result.error) {
    throw new Error(`Cannot run ${programName}; docs/content.md lists the required programs`, {
      cause: result.error,
    });
  }
  if (result.status !== 0) {
    throw new Error(`${programName} exited with status ${result.status}: ${result.stderr}`);
  }
  return result;
}

export function runFfmpeg(ffmpegArguments, input) {
  return runProgram('ffmpeg', ['-hide_banner', '-nostats', '-y', ...ffmpegArguments], input);
}

/** Returns the integrated loudness, in LUFS, of the ffmpeg input that inputArguments describes. */
export function measureLoudness(inputArguments, input) {
  const { stderr } = runFfmpeg(
    [...inputArguments, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'],
    input,
  );
  return Number(stderr.toString().match(/I:\s+(-?[\d.]+) LUFS/)[1]);
}
