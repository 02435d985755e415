import { Profiler } from 'react';
import { advanceTimers, pressButton, renderApp, runAction } from './app.js';

// act() batches the updates within one step, so a step is much shorter than the expected interval.
const STEP_DURATION_MS = 100;
const STEPS_PER_STATUS = 5;

/** Opens SOS and returns React's commits a second, while the player reports twice a second. */
export async function measureSosRenderRate({ secondCount }) {
  const handleRender = jest.fn();
  const Wrapper = ({ children }) => (
    <Profiler id="app" onRender={handleRender}>
      {children}
    </Profiler>
  );
  const { audioDriver } = await renderApp({ wrapper: Wrapper });
  await pressButton('SOS');
  await advanceTimers(1000);
  handleRender.mockClear();

  const deadlineMs = performance.now() + secondCount * 1000;
  for (let stepIndex = 0; performance.now() < deadlineMs; stepIndex += 1) {
    await advanceTimers(STEP_DURATION_MS);
    if (stepIndex % STEPS_PER_STATUS === 0) {
      await runAction(() => audioDriver.getLatestPlayer().emitStatus());
    }
  }
  return handleRender.mock.calls.length / secondCount;
}
