import { StyleSheet, View } from 'react-native';
import { formatStoryText } from '../../domain/adventures.js';
import { Heading, Typography } from '../ui/index.js';

export function StoryText({ story, petName, overline, badge }) {
  return (
    <View style={styles.container}>
      <View style={styles.overlineRow}>
        <Typography variant="overline" style={styles.overline}>
          {overline}
        </Typography>
        {badge}
      </View>
      <Heading>{story.title}</Heading>
      <Typography variant="reading" color="textSecondary" style={styles.text}>
        {formatStoryText(story, petName)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  overlineRow: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 12 },
  overline: { flex: 1 },
  text: { marginTop: 6 },
});
