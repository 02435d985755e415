import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useVoiceTimeline } from '../../breathing/useVoiceTimeline.js';
import { VoiceStatus } from './VoiceStatus.js';

/** Speaks the track trackId once. While the voice is silent, a screen reader gets `announcement`. */
export function SpokenStep({ trackId, announcement, isMuted }) {
  const voice = useVoiceTimeline({ trackId, isMuted, hasPriority: true });
  useAnnouncement(announcement, voice.isSilent);
  return <VoiceStatus voice={voice} />;
}
