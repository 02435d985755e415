import { SleepLibraryScreen } from './SleepLibraryScreen.js';
import { SleepPlayerScreen } from './SleepPlayerScreen.js';

export const SLEEP_ROUTES = [
  { name: 'SleepLibrary', getComponent: () => SleepLibraryScreen },
  // The default 50-point edge of the back swipe would overlap the seek bar's thumb at 0.
  {
    name: 'SleepPlayer',
    getComponent: () => SleepPlayerScreen,
    options: { gestureResponseDistance: 20 },
  },
];
