import { dropTable, failDatabase, stallDatabase } from '../databaseStubs.js';

async function openTools(app, scenario) {
  await app.launchApp({ scenario });
  await app.pressTab('Tools');
}

async function setSlider(app, label, percentage) {
  const slider = app.getControl('slider', label);
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 16 + ((width - 32) * percentage) / 100, y: height / 2 } });
}

export async function captureMonth({ app, captureState }) {
  await openTools(app, 'day30');
  await captureState('tools');
  await app.pressButton('Mood history');
  await captureState('mood-history');
  await app.pressButton(/^Great.*Exercise/);
  await app.pressRadio('Good');
  await app.pressButton('Back');
  await app.pressButton(/^Great.*Exercise/);
  await captureState('mood-unsaved-edits');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Thought Record');
  await captureState('thought-list');
  await app.pressButton(/40 points lower/);
  await captureState('thought-detail');
  await app.pressButton('Delete record');
  await captureState('thought-delete');
  await app.pressButton('Delete');
  await app.getControl('button', 'New thought record').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Journal');
  await captureState('journal-list');
  await app.pressButton(/^The whole way/);
  await captureState('journal-stored-entry');
  await app.pressButton('Back');
  await app.enterText('Search your journal', '100%');
  await captureState('journal-no-match');
  await app.pressButton('Back');
  await app.pressButton('My safety plan');
  await captureState('safety-plan');
  await app.pressButton('Edit my plan');
  await captureState('safety-plan-editor');
  await app.pressButton('Done');
  await app.pressButton('Close');
  await app.pressButton('Progress');
  await app.scrollToText('7 days');
  await captureState('mood-trend-30');
  await app.pressRadio('7 days');
  await captureState('mood-trend-7');
}

export async function captureThoughtRecord({ app, captureState }) {
  await openTools(app, 'onboarded');
  await app.pressButton('Thought Record');
  await captureState('thought-empty');
  await app.pressButton('New thought record');
  await app.pressButton('Next');
  await app.pressButton('Show an example');
  await captureState('thought-situation');
  await app.enterText('Situation', 'I was asked to present tomorrow.');
  await app.pressButton('Next');
  await app.enterText('Thought', 'I’ll go blank and everyone will think I’m useless.');
  await captureState('thought-text');
  await app.pressButton('Next');
  await app.pressRadio('Anxiety');
  await setSlider(app, 'Strength of the feeling', 80);
  await captureState('thought-emotion');
  await app.pressButton('Next');
  await captureState('thought-evidence-for');
  await app.pressButton('Next');
  await captureState('thought-evidence-against');
  await app.pressButton('Finish later');
  await captureState('thought-draft');
  await app.pressButton('Continue your record');
  await app.enterText('Evidence against', 'Nobody mentioned it last time.');
  await app.pressButton('Next');
  await captureState('thought-balanced');
  await app.enterText(
    'Balanced thought',
    'I’ve lost my place before and found it again. One pause won’t undo my work.',
  );
  await app.pressButton('Next');
  await setSlider(app, 'Strength of the feeling now', 40);
  await captureState('thought-final-rating');
  await dropTable(app, 'thoughtRecords');
  await app.pressButton('Save');
  await captureState('thought-save-error');
}

export async function captureWorryTree({ app, captureState }) {
  await openTools(app, 'onboarded');
  await app.pressButton('Worry Tree');
  await captureState('worry-empty');
  await app.pressButton('Sort a worry');
  await app.enterText('Worry', 'What if the landlord doesn’t renew my lease?');
  await captureState('worry-text');
  await app.pressButton('Next');
  await app.pressButton('Next');
  await captureState('worry-unanswered');
  await app.pressRadio('Yes');
  await captureState('worry-yes');
  await app.pressButton('Next');
  await app.enterText('Plan', 'Email her and ask.');
  await app.pressRadio('Tomorrow morning');
  await captureState('worry-plan');
  await app.page.evaluate(() => globalThis.services.notifier.setPermissionResponse('denied'));
  await app.pressControl('switch', 'Remind me');
  await app.scrollToText('Open phone settings');
  await captureState('worry-reminder-denied');
  await app.pressButton('Back');
  await app.pressRadio('No');
  await captureState('worry-no');
  await app.pressButton('Next');
  await app.waitForText('Breathe out');
  await captureState('worry-let-go');
  await app.pressButton('Let it go');
  await app.getControl('button', 'Sort a worry').waitFor();
  await captureState('worry-let-go-list');
}

export async function captureWorryList({ app, captureState }) {
  await openTools(app, 'day30');
  await app.pressButton('Worry Tree');
  await captureState('worry-list');
  await app.getControl('button', 'Mark as done').first().click();
  await captureState('worry-marked-done');
  await app.pressRadio('Done');
  await captureState('worry-done-list');
  await failDatabase(app);
  await app.getControl('button', 'Reopen').first().click();
  await captureState('worry-status-error');
}

export async function captureFirstEntries({ app, captureState }) {
  await openTools(app, 'onboarded');
  await app.pressButton('Progress');
  await app.scrollToText('No moods here yet');
  await captureState('mood-trend-empty');
  await app.pressButton('Back');
  await app.pressButton('Mood history');
  await captureState('mood-history-empty');
  await app.pressButton('Back');
  await app.pressRadio('Low');
  await app.pressControl('checkbox', 'Sleep');
  await captureState('mood-check-in');
  await app.pressButton('Save');
  await app.pressButton('Journal');
  await captureState('journal-empty');
  await app.pressButton('New entry');
  await captureState('journal-editor-empty');
  await app.pressRadio('What’s on my mind');
  await app.enterText(
    'Journal entry',
    'Slept badly, but the walk to work helped.\n\nI keep rehearsing tomorrow’s meeting. Writing it down makes it look smaller.',
  );
  await captureState('journal-editor');
  await app.pressButton('Done');
  await app.getControl('button', 'New entry').waitFor();
  await app.pressButton('Back');
  await app.pressButton('My safety plan');
  await captureState('safety-plan-empty');
  await app.pressButton('Make my plan');
  await app.pressButton('Add a warning sign');
  await captureState('safety-plan-item');
  await app.pressButton('I can’t sleep');
  await app.pressButton('Save');
  await app.pressButton('Add a person');
  await app.enterText('Name', 'Maya');
  await app.pressButton('Save');
  await captureState('safety-plan-contact');
}

export async function captureLargeHistory({ app, captureState }) {
  await openTools(app, 'largeHistory');
  await app.pressButton('Progress');
  await app.pressRadio('90 days');
  await captureState('mood-trend-90');
  await app.pressButton('Back');
  await app.pressButton('Journal');
  await app.enterText('Search your journal', 'tunnel');
  await captureState('journal-search');
}

export async function captureLoadError({ app, captureState }) {
  await openTools(app, 'onboarded');
  await dropTable(app, 'safetyPlan');
  await app.pressButton('My safety plan');
  await captureState('safety-plan-error');
  await app.pressButton('Close');
  await dropTable(app, 'worries');
  await app.pressButton('Worry Tree');
  await captureState('worry-list-error');
  await app.pressButton('Back');
  await stallDatabase(app);
  await app.pressButton('Journal');
  await captureState('journal-loading');
  await app.pressButton('Back');
  await app.pressButton('Thought Record');
  await captureState('thought-list-loading');
  await app.pressButton('New thought record');
  await captureState('thought-form-loading');
}

export async function captureUnsavedInput({ app, captureState }) {
  await openTools(app, 'onboarded');
  await app.pressRadio('Low');
  await app.enterText('Note (optional)', 'Tense before the call.');
  await app.pressButton('Back');
  await app.pressRadio('Good');
  await captureState('mood-restored');
  await app.pressButton('Save');
  await app.waitForText('Checked in at');
  await captureState('tools-checked-in');
  await app.pressButton('Journal');
  await app.pressButton('New entry');
  await app.enterText('Journal entry', 'A long day. '.repeat(4200));
  await app.pressButton('Done');
  await captureState('journal-too-long');
  await dropTable(app, 'drafts');
  await app.enterText('Journal entry', 'A long day.');
  await app.waitForText('Not saved yet');
  await app.pressButton('Back');
  await captureState('journal-exit-confirmation');
}
