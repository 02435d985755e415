import { BackHandler } from 'react-native';

/** Makes Escape act as Android's back button. In a browser, BackHandler only logs an error. */
export function installFakeBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') {
      [...listeners].reverse().some((listener) => listener());
    }
  });
}
