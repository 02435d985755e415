import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useVoiceTimeline } from '../../breathing/useVoiceTimeline.js';
import { ResumeVoiceButton } from './ResumeVoiceButton.js';

/** Speaks the track trackId once. While the voice is silent, a screen reader gets `announcement`. */
export function SpokenStep({ trackId, announcement, isMuted }) {
  const voice = useVoiceTimeline({ trackId, isMuted, hasPriority: true });
  useAnnouncement(announcement, voice.isSilent);
  return <ResumeVoiceButton voice={voice} />;
}
