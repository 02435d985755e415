import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeFileError } from '../../components/data/importLabels.js';
import { ExportFileError } from '../../domain/dataExport/exportFile.js';

for (const [error, expectedPattern] of [
  [new ExportFileError('tooLarge'), /over 100 MB/],
  [new ExportFileError('empty'), /is empty/],
  [new ExportFileError('unrecognized'), /doesn’t look like a Stillpaw export/],
  [new ExportFileError('malformed'), /cut short or damaged/],
  [new ExportFileError('newerVersion'), /newer version of Stillpaw/],
  [new ExportFileError('invalidValue', ['exportedAt']), /\(“exportedAt”\)/],
  [
    new ExportFileError('invalidValue', ['tables', 'worries', 2, 'plan']),
    /Worries, item 3, “plan”/,
  ],
  [new Error('EACCES'), /couldn’t be opened/],
]) {
  test(`describeFileError names the cause of "${error.message}"`, () => {
    assert.match(describeFileError(error), expectedPattern);
  });
}
