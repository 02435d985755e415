import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography.js';

export function LabeledText({ label, labelColor, ...textProps }) {
  return (
    <View style={styles.container}>
      <Typography variant="overline" color={labelColor}>
        {label}
      </Typography>
      <Typography {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
