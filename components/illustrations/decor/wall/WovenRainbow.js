import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

export const WovenRainbow = memo(function WovenRainbow() {
  return (
    <G>
      <Stroke d="M43 22L50 6L57 22" color="#A07143" width={1.6} />
      <Circle cx={50} cy={6} r={2.8} fill="#D9AC55" />
      <Stroke
        d="M11 66l-1 20M14.5 66v22M18 66l1 20M23 66v16M26 66v18M29 66v16M34 66v12M37.5 66v14M41 66v12M89 66l1 20M85.5 66v22M82 66l-1 20M77 66v16M74 66v18M71 66v16M66 66v12M62.5 66v14M59 66v12"
        color="#D2B487"
        width={2}
      />
      <Stroke
        d="M14.5 68V59a35.5 35.5 0 0 1 71 0v9"
        color="#C97B5D"
        width={11}
        strokeLinecap="butt"
      />
      <Stroke d="M26 68V59a24 24 0 0 1 48 0v9" color="#E5B963" width={11} strokeLinecap="butt" />
      <Stroke
        d="M37.5 68V59a12.5 12.5 0 0 1 25 0v9"
        color="#6E9A8C"
        width={11}
        strokeLinecap="butt"
      />
      <Stroke
        d="M14.5 68V59a35.5 35.5 0 0 1 71 0v9M26 68V59a24 24 0 0 1 48 0v9M37.5 68V59a12.5 12.5 0 0 1 25 0v9"
        color="#FFF7EC"
        width={11}
        strokeLinecap="butt"
        strokeDasharray="1 3.5"
        opacity={0.25}
      />
      <Stroke d="M10 68h32M58 68h32" color="#FCF5E9" width={3} />
    </G>
  );
});
