import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Byte offsets from the type field of a version 0 movie header box (ISO/IEC 14496-12).
const TIMESCALE_OFFSET = 16;
const DURATION_OFFSET = 20;
const BYTES_PER_MEGABYTE = 1_000_000;

export function readAudioDurationSec(filePath) {
  const bytes = readFileSync(filePath);
  const typeIndex = bytes.indexOf('mvhd');
  if (typeIndex === -1) {
    throw new Error(`filePath must contain an mvhd box, received ${filePath}`);
  }
  const timescale = bytes.readUInt32BE(typeIndex + TIMESCALE_OFFSET);
  return bytes.readUInt32BE(typeIndex + DURATION_OFFSET) / timescale;
}

export function listFilePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((entryPath) => statSync(entryPath).isFile());
}

export function measureSizeMb(filePaths) {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return byteCount / BYTES_PER_MEGABYTE;
}
