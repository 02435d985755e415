import { memo } from 'react';
import { G } from 'react-native-svg';

import { Stroke } from '../shapes/Stroke.js';

export const Snowfall = memo(function Snowfall() {
  return (
    <G>
      <Stroke
        d="M22 24h.1M58 66h.1M92 30h.1M112 84h.1M138 22h.1M196 18h.1M226 54h.1M258 28h.1M266 92h.1M304 52h.1M334 20h.1M30 108h.1M326 104h.1"
        color="#FFFFFF"
        width={3.4}
        opacity={0.85}
      />
      <Stroke
        d="M12 68h.1M54 18h.1M82 100h.1M84 58h.1M122 52h.1M166 32h.1M204 42h.1M230 14h.1M244 74h.1M286 18h.1M290 84h.1M338 70h.1"
        color="#FFFFFF"
        width={2}
        opacity={0.55}
      />
    </G>
  );
});
