import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Typography } from './Typography.js';

/** A remark on the ListGroup above it. */
export function Footnote({ icon, text }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" style={styles.icon} />
      <Typography variant="secondary" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 8, marginTop: -4, paddingHorizontal: 16 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
