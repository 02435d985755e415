import { Circle, Path } from 'react-native-svg';

const CLOUD_PATH = 'M-14 9a8 8 0 0 1-1-16a11 11 0 0 1 21-2a9 9 0 0 1 8 18Z';

export function ObserveArtwork() {
  return (
    <>
      <Path d={CLOUD_PATH} fill="#BDB9E6" opacity={0.75} transform="translate(92 82)" />
      <Path d={CLOUD_PATH} fill="#BDB9E6" opacity={0.55} transform="translate(208 54) scale(0.8)" />
      <Path d="M172 80L193 102" stroke="#D4846A" strokeWidth={12} strokeLinecap="round" />
      <Circle cx={146} cy={52} r={38} fill="#D9AC55" />
      <Circle cx={146} cy={52} r={31} fill="#7FBCCB" />
      <Circle cx={158} cy={41} r={9} fill="#FFF3D4" />
      <Path d={CLOUD_PATH} fill="#F3EFE6" transform="translate(146 58)" />
    </>
  );
}
