const DEFAULT_PARAMETERS = { now: '2027-03-10T10:00:00-05:00', apiPort: 'none' };
const LAUNCH_TIMEOUT_MS = 120_000;

/** User-level actions on the preview, shared by browser tests, screenshots and benchmarks. */
export function createAppDriver(page, previewUrl) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    page,
    getControl,
    pressControl: (role, name) => getControl(role, name).click(),
    pressButton: (name) => getControl('button', name).click(),
    pressRadio: (name) => getControl('radio', name).click(),
    pressTab: (name) => getControl('tab', name).click(),
    enterText: (label, text) => getControl('textbox', label).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),

    /** `parameters` is the query string of the preview: scenario, now and apiPort. */
    async launchApp(parameters) {
      await page.goto(
        `${previewUrl}/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`,
      );
      await getControl('button', 'SOS').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    },

    /** Appends each media element that starts playing to globalThis.audioElements. */
    recordAudioElements: () =>
      page.evaluate(() => {
        const { play } = HTMLMediaElement.prototype;
        globalThis.audioElements = [];
        HTMLMediaElement.prototype.play = function recordAndPlay() {
          globalThis.audioElements.push(this);
          return play.call(this);
        };
      }),

    scrollToText: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),

    advanceClock: ({ days = 0, hours = 0, minutes = 0 }) =>
      page.evaluate(
        (durationMs) => globalThis.services.clock.advanceTime(durationMs),
        ((days * 24 + hours) * 60 + minutes) * 60_000,
      ),
  };
}
