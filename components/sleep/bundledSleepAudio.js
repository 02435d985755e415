import lighthouseKeeperAudio from '../../assets/audio/sleep/lighthouse-keeper.m4a';
import settlingInAudio from '../../assets/audio/sleep/settling-in.m4a';
import softRainAudio from '../../assets/audio/sleep/soft-rain.m4a';

export const BUNDLED_SLEEP_AUDIO = {
  'lighthouse-keeper': lighthouseKeeperAudio,
  'settling-in': settlingInAudio,
  'soft-rain': softRainAudio,
};
