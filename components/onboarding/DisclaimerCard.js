import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListGroup, ListRow, SIZES, Touchable, Typography } from '../ui/index.js';

export function DisclaimerCard() {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="lock"
        title="Private by design"
        subtitle="Your journal, moods and sessions stay on this phone."
      />
      <View style={styles.row}>
        <IconTile icon="heart" tone="red" />
        <View style={styles.text}>
          <Typography variant="bodyStrong">Self-help, not medical care</Typography>
          <Typography variant="secondary">
            Not a medical device, and no replacement for professional care.
          </Typography>
          <Touchable
            label="Get help now"
            accessibilityHint="Shows emergency and crisis numbers"
            onPress={() => navigation.navigate('Crisis')}
            style={styles.link}
          >
            <Typography variant="secondary">
              In a crisis,{' '}
              <Typography variant="secondaryStrong" color="red" style={styles.linkText}>
                get help now
              </Typography>
              .
            </Typography>
          </Touchable>
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, paddingTop: 11 },
  // The touch target overlaps the line above, so that the link reads as part of the paragraph.
  link: { minHeight: SIZES.touchTarget, marginTop: -12, paddingVertical: 12 },
  linkText: { textDecorationLine: 'underline' },
});
