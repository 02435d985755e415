import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

/** The query string of the preview's URL at launch. Empty on a phone. */
export const LAUNCH_PARAMETERS = new URLSearchParams(IS_BROWSER ? window.location.search : '');
