import { Path, Rect } from 'react-native-svg';

export function TemperatureArtwork() {
  return (
    <>
      <Rect
        x={120}
        y={44}
        width={26}
        height={26}
        rx={6}
        fill="#EAF6F8"
        transform="rotate(-14 133 57)"
      />
      <Rect
        x={152}
        y={48}
        width={22}
        height={22}
        rx={6}
        fill="#CDE8EE"
        transform="rotate(16 163 59)"
      />
      <Path d="M96 64q13-8 27 0t27 0t27 0t27 0v8H96Z" fill="#7FBCCB" />
      <Path d="M88 68H212C210 96 186 112 150 112S90 96 88 68Z" fill="#F3EFE6" />
      <Path d="M93.5 86H206.5l-4.2 6H97.7Z" fill="#D9AC55" />
      <Path d="M150 8q10 13 10 19a10 10 0 0 1-20 0q0-6 10-19Z" fill="#7FBCCB" />
    </>
  );
}
