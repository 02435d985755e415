import { Circle, G, Path, Rect } from 'react-native-svg';

export function SpeechBubbles() {
  return (
    <G>
      <Rect width={160} height={96} fill="#F5E7C4" />
      <Path
        d="M44 20h42a14 14 0 0 1 14 14v12a14 14 0 0 1-14 14H56l-14 11V60a14 14 0 0 1-12-14V34a14 14 0 0 1 14-14Z"
        fill="#D9AC55"
      />
      <Path
        d="M88 45h34a13 13 0 0 1 13 13v8a13 13 0 0 1-10 13v10l-13-10H88a13 13 0 0 1-13-13v-8a13 13 0 0 1 13-13Z"
        fill="#FFFAF1"
      />
      <Circle cx={94} cy={62} r={2.8} fill="#24384E" />
      <Circle cx={105} cy={62} r={2.8} fill="#24384E" />
      <Circle cx={116} cy={62} r={2.8} fill="#24384E" />
    </G>
  );
}
