import { Dimensions } from 'react-native';

/** Defines window.setFontScale(fontScale), because a browser always reports a font scale of 1. */
export function installFakeFontScale() {
  let currentFontScale = 1;
  // This listener is added before the app's, which then read the modified dimensions.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
  window.setFontScale = (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
