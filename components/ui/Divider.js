import { View } from 'react-native';
import { useColors } from './useTheme.js';

export function Divider({ style }) {
  const colors = useColors();
  return <View style={[{ height: 1, backgroundColor: colors.outline }, style]} />;
}
