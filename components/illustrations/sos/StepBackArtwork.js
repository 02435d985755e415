import { Path } from 'react-native-svg';
import { PawPrint } from './PawPrint.js';

export function StepBackArtwork() {
  return (
    <>
      <Path
        d="M182 41Q156 16 124 42M123 28V43H138"
        fill="none"
        stroke="#D9AC55"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <PawPrint fill="#8FCBBE" opacity={0.45} transform="translate(188 66) rotate(82) scale(2.2)" />
      <PawPrint fill="#8FCBBE" opacity={0.8} transform="translate(159 88) rotate(92) scale(2.8)" />
      <PawPrint fill="#F3EFE6" transform="translate(121 74) rotate(84) scale(3.7)" />
    </>
  );
}
