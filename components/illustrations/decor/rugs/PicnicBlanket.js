import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

export const PicnicBlanket = memo(function PicnicBlanket() {
  return (
    <G>
      <Path d="M12 22H88L98 78H2Z" fill="#FFF4E4" />
      <Path
        d="M12 22h8.4L12.7 78H2ZM28.9 22h8.4L34 78H23.3ZM45.8 22h8.4l1.1 56H44.7ZM62.7 22h8.4l5.6 56H66ZM79.6 22H88L98 78H87.3Z"
        fill="#D4765F"
        opacity={0.5}
      />
      <Path
        d="M12 22H88l1.4 8H10.6ZM9.1 38H90.9l1.4 8H7.7ZM6.3 54H93.7l1.4 8H4.9ZM3.4 70H96.6L98 78H2Z"
        fill="#D4765F"
        opacity={0.5}
      />
      <Stroke d="M12 22H88L98 78H2Z" color="#C4614B" width={1.6} />
    </G>
  );
});
