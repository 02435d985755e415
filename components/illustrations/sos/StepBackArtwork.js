import { Path } from 'react-native-svg';
import { PawPrint } from '../shapes/PawPrint.js';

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
      <PawPrint x={188} y={66} scale={2.2} angle={82} color="#8FCBBE" opacity={0.45} />
      <PawPrint x={159} y={88} scale={2.8} angle={92} color="#8FCBBE" opacity={0.8} />
      <PawPrint x={121} y={74} scale={3.7} angle={84} color="#F3EFE6" />
    </>
  );
}
