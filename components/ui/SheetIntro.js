import { StyleSheet, View } from 'react-native';
import { Heading, Typography } from './Typography.js';

/** The text under a sheet's artwork. */
export function SheetIntro({ overline, title, message }) {
  return (
    <View style={styles.container}>
      <Typography variant="overline">{overline}</Typography>
      <Heading>{title}</Heading>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6, marginTop: 6 } });
