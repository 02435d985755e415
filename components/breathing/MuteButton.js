import { IconButton } from '../ui/index.js';

export function MuteButton({ isMuted, onChange }) {
  return (
    <IconButton
      icon={isMuted ? 'volume-x' : 'volume-2'}
      label={isMuted ? 'Unmute voice' : 'Mute voice'}
      onPress={() => onChange(!isMuted)}
    />
  );
}
