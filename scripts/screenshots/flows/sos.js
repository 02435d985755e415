import { failDatabase } from '../databaseStubs.js';

async function openSos(app, scenario = 'onboarded') {
  await app.launchApp({ scenario });
  await app.pressButton('SOS');
}

export async function captureBreatheAndGrounding({ app, captureState }) {
  await openSos(app);
  await captureState('breathe');
  await app.pressRadio('Grounding');
  await app.pressButton('Next sense');
  await app.pressControl('checkbox', 'Noticed 1 of 4');
  await app.pressControl('checkbox', 'Noticed 2 of 4');
  await captureState('grounding');
}

export async function captureVoiceStates({ app, captureState }) {
  await app.launchApp();
  await app.recordAudioElements();
  await app.pressButton('SOS');
  await app.page.waitForFunction(() => globalThis.audioElements.at(-1)?.currentTime > 2);
  await app.page.evaluate(() => globalThis.audioElements.at(-1).pause());
  await captureState('breathe-voice-paused');
  await app.pressButton('Resume voice');
  await app.pressButton('Mute voice');
  await app.advanceClock({ minutes: 21 });
  await captureState('breathe-long-session');
}

export async function captureCards({ app, captureState }) {
  await openSos(app);
  await app.pressRadio('TIPP');
  await captureState('tipp-temperature');
  await app.pressButton('Next: Intense exercise');
  await app.pressButton('Time 60 seconds with me');
  await captureState('tipp-exercise');
  await app.pressButton('Next: Paced breathing');
  await captureState('tipp-paced');
  await app.pressButton('Next: Muscle relaxation');
  await captureState('tipp-muscles');
  await app.pressRadio('STOP');
  await captureState('stop-stop');
  await app.pressButton('Next: Take a step back');
  await captureState('stop-step-back');
  await app.pressButton('Next: Observe');
  await captureState('stop-observe');
  await app.pressButton('Next: Proceed mindfully');
  await captureState('stop-proceed');
  await app.pressButton('Finish this round');
  await captureState('round-end');
}

export async function captureOutcome({ app, captureState }) {
  await openSos(app, 'day30');
  await app.advanceClock({ minutes: 4 });
  await app.pressButton('It passed');
  await captureState('question');
  await app.pressButton('No');
  await captureState('support');
  await app.pressButton('Keep breathing');
  await app.pressButton('It passed');
  await app.pressButton('Yes');
  await app.waitForText('You felt better after');
  await captureState('closing');
}

export async function captureCrisis({ app, captureState }) {
  await openSos(app);
  await app.pressButton('Get help now');
  await captureState('crisis-us');
  await app.pressButton('Change country');
  await captureState('crisis-countries');
  await app.pressRadio('United Kingdom');
  await app.page.evaluate(() => {
    globalThis.services.links.openUrl = () => Promise.reject(new Error('no handler for tel:'));
  });
  await app.pressButton('Call 116 123');
  await captureState('crisis-call-failed');
  await app.pressButton('Change country');
  await app.pressRadio('Other countries');
  await captureState('crisis-elsewhere');
  await app.pressButton('Open my safety plan');
  await captureState('crisis-safety-plan-empty');
}

export async function captureFailureStates({ app, captureState }) {
  await app.launchApp();
  await app.page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => {
      throw new Error('simulated busy audio session');
    };
  });
  await app.pressButton('SOS');
  await app.waitForText('Voice returns after your call');
  await captureState('breathe-during-call');
  await app.pressButton('It passed');
  await app.pressButton('Skip');
  await app.page.evaluate(() => {
    const throwError = () => {
      throw new Error('simulated render failure');
    };
    globalThis.services.random.createId = throwError;
    globalThis.services.locale.getRegionCode = throwError;
  });
  await app.pressButton('SOS');
  await captureState('session-crashed');
  await app.pressButton('Get help now');
  await captureState('crisis-crashed');
}

export async function captureFailedSave({ app, captureState }) {
  await openSos(app);
  await failDatabase(app);
  await app.pressButton('It passed');
  await app.pressButton('A little');
  await app.waitForText('It still counts');
  await captureState('closing-save-failed');
}

export async function captureSafetyPlan({ app, captureState }) {
  await openSos(app, 'day30');
  await app.pressButton('Get help now');
  await app.pressButton('Open my safety plan');
  await captureState('crisis-safety-plan');
}

export async function capturePractice({ app, captureState }) {
  await app.launchApp({ scenario: 'paused' });
  await app.waitForText('End pause');
  await app.page.evaluate(() =>
    globalThis.services.notifier.tapNotification('practice:2027-03-10'),
  );
  await app.waitForText('Finish practice');
  await captureState('practice');
}
