import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot.js';
import { installFakeBackButton } from './fakeBackButton.js';
import { installFakeFontScale } from './fakeFontScale.js';
import { IS_BROWSER } from './platform.js';

if (IS_BROWSER) {
  installFakeBackButton();
  installFakeFontScale();
}
registerRootComponent(DevRoot);
