import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography.js';

export function BulletList({ texts, variant, bulletColor }) {
  return (
    <View style={styles.list}>
      {texts.map((text, index) => (
        <View key={index} style={styles.item}>
          <Typography aria-hidden variant={variant} color={bulletColor}>
            •
          </Typography>
          <Typography variant={variant} color="textPrimary" style={styles.text}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 9 },
  text: { flex: 1 },
});
