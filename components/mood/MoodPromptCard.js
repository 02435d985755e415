import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, Heading } from '../ui/index.js';
import { MoodHistoryLink } from './MoodHistoryLink.js';
import { MoodScale } from './MoodScale.js';
import { TodayCheckInRow } from './TodayCheckInRow.js';

export function MoodPromptCard() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Heading variant="section" style={styles.title}>
          How are you right now?
        </Heading>
        <MoodHistoryLink />
      </View>
      <MoodScale onChange={(score) => navigation.navigate('MoodCheckIn', { score })} />
      <TodayCheckInRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
