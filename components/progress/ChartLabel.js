import { Text } from 'react-native-svg';
import { FONTS, useColors } from '../ui/index.js';

export function ChartLabel({ text, isStrong = false, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={isStrong ? 12 : 11}
      fill={isStrong ? colors.textPrimary : colors.textSecondary}
      {...textProps}
    >
      {text}
    </Text>
  );
}
