import { runWithBackend } from '../../scripts/preview/backend.js';
import { chooseImportFile, downloadText } from '../../scripts/preview/fileActions.js';
import { expect, test } from './fixtures.js';

// Letters only, so that neither URL encoding nor JSON encoding changes it.
const PRIVATE_MARKER = 'privatemarker';
const CHAT_MESSAGE = 'I am still awake';

/** Enters the marker in each field of fieldLabels, then presses buttonName. */
async function submitFields(app, fieldLabels, buttonName) {
  for (const label of fieldLabels) {
    await app.enterText(label, PRIVATE_MARKER);
  }
  await app.pressButton(buttonName);
}

async function pressButtons(app, buttonNames) {
  for (const buttonName of buttonNames) {
    await app.pressButton(buttonName);
  }
}

async function closeList(app, actionName) {
  await app.getControl('button', actionName).waitFor();
  await app.pressButton('Back');
}

async function writeInEveryTool(app) {
  await app.pressTab('Tools');
  await app.pressRadio('Low');
  await submitFields(app, ['Your own tag'], 'Add tag');
  await submitFields(app, ['Note (optional)'], 'Save');

  await pressButtons(app, ['Journal', 'New entry']);
  await submitFields(app, ['Title', 'Journal entry'], 'Done');
  await closeList(app, 'New entry');

  await pressButtons(app, ['Thought Record', 'New thought record']);
  for (const label of [
    'Situation',
    'Thought',
    'Your own word',
    'Evidence for',
    'Evidence against',
    'Balanced thought',
  ]) {
    await submitFields(app, [label], 'Next');
  }
  await app.pressButton('Save');
  await closeList(app, 'New thought record');

  await pressButtons(app, ['Worry Tree', 'Sort a worry']);
  await submitFields(app, ['Worry'], 'Next');
  await app.pressRadio('Yes');
  await app.pressButton('Next');
  await submitFields(app, ['Plan'], /^Save/);
  await closeList(app, 'Sort a worry');

  await pressButtons(app, ['My safety plan', 'Make my plan', 'Add a warning sign']);
  await submitFields(app, ['Warning sign'], 'Save');
  await pressButtons(app, ['Done', 'Close']);

  await app.pressTab('Home');
  await app
    .getControl('button', /^Add a reflection/)
    .first()
    .click();
  await submitFields(app, ['Your reflection'], 'Save reflection');
}

async function shareSummary(app) {
  await app.pressTab('Tools');
  await pressButtons(app, ['Progress', 'Share a summary']);
  await app.pressControl('checkbox', PRIVATE_MARKER);
  await downloadText(app, 'Share PDF');
  await closeList(app, 'Share PDF');
  await closeList(app, 'Share a summary');
}

async function exportDeleteAndImport(app) {
  await app.pressTab('Home');
  await app.pressButton('Settings');
  const exportText = await downloadText(app, 'Export my data');
  await pressButtons(app, ['Delete my data', 'Delete everything']);
  await app.getControl('button', 'I understand').waitFor();
  await app.pressButton('Import my data');
  await chooseImportFile(app, exportText);
  await app.pressButton('Import this file');
  return exportText;
}

async function visitServerFeatures(app) {
  await app.pressTab('Learn');
  await app.pressTab('Breathe & Sleep');
  await app.pressTab('Companion chat');
  await app.pressButton('I’m 18 or older and I agree');
  await app.enterText('Message', CHAT_MESSAGE);
  await app.pressButton('Send');
  await app.waitForText('Nights can make everything feel louder');
}

test('no text entered in a tool appears in any request', ({ app, context }) =>
  runWithBackend(async ({ apiPort }) => {
    const requests = [];
    context.on('request', (request) =>
      requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
    );
    const findRequests = (text) => requests.filter((request) => request.includes(text));
    await app.launchApp({ scenario: 'onboarded', apiPort });

    await writeInEveryTool(app);
    await shareSummary(app);
    const exportText = await exportDeleteAndImport(app);
    await visitServerFeatures(app);

    expect(findRequests(PRIVATE_MARKER)).toEqual([]);
    // Positive controls: every field was stored, and request bodies were recorded.
    expect(exportText.match(new RegExp(PRIVATE_MARKER, 'g'))).toHaveLength(14);
    expect(findRequests(CHAT_MESSAGE)).toHaveLength(1);
  }));
