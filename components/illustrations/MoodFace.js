import Svg, { Circle, Path } from 'react-native-svg';

const FEATURE_COLOR = '#2A2530';

const FACES_BY_SCORE = {
  1: { color: '#B7B3DC', mouthPath: 'M13.5 28.4Q20 19.2 26.5 28.4' },
  2: { color: '#A9C4DA', mouthPath: 'M13.5 27.2Q20 22.6 26.5 27.2' },
  3: { color: '#EBDDBE', mouthPath: 'M13.5 26H26.5' },
  4: { color: '#B6D6BC', mouthPath: 'M13.5 24.8Q20 29.4 26.5 24.8' },
  5: { color: '#F0C977', mouthPath: 'M13.5 23.6Q20 32.8 26.5 23.6' },
};

export function MoodFace({ score, size = 40 }) {
  const { color, mouthPath } = FACES_BY_SCORE[score];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={color} />
      <Circle cx={14} cy={17} r={1.9} fill={FEATURE_COLOR} />
      <Circle cx={26} cy={17} r={1.9} fill={FEATURE_COLOR} />
      <Path
        d={mouthPath}
        fill="none"
        stroke={FEATURE_COLOR}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
