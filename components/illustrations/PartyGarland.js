import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const FLAG_COLORS = ['#D9AC55', '#E58B76', '#6FAE9F', '#9C98D0'];

// [x, y, rotationDegrees]
const FLAGS = [
  [32, 20, 15],
  [69, 26, 5],
  [106, 26, -5],
  [143, 20, -15],
  [207, 20, 15],
  [244, 26, 5],
  [281, 26, -5],
  [318, 20, -15],
];

/** Hangs across the top of its parent. */
export function PartyGarland() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 60" preserveAspectRatio="xMidYMin meet">
        <Path
          d="M0 8Q87.5 46 175 8Q262.5 46 350 8"
          fill="none"
          stroke="#B98654"
          strokeWidth={1.6}
        />
        {FLAGS.map(([x, y, rotationDegrees], index) => (
          <Path
            key={x}
            d="M-12 -1H12L2 24Q0 28 -2 24Z"
            transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}
            fill={FLAG_COLORS[index % FLAG_COLORS.length]}
          />
        ))}
      </Svg>
    </View>
  );
}
