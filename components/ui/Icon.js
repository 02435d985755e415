import Feather from '@expo/vector-icons/Feather';
import { useColors } from './useTheme.js';

/** A decorative Feather icon. `color` is the name of a color token. */
export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
