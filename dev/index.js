import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot.js';
import { installFakeFontScale } from './fakeFontScale.js';
import { IS_BROWSER } from './platform.js';

if (IS_BROWSER) {
  installFakeFontScale();
}
registerRootComponent(DevRoot);
