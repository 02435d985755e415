import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { BalanceScale } from '../illustrations/tools/BalanceScale.js';
import { SmallTree } from '../illustrations/tools/SmallTree.js';
import { JournalRow } from '../journal/JournalRow.js';
import { MoodPromptCard } from '../mood/MoodPromptCard.js';
import { ListGroup, ListRow, Screen, ScreenHeader } from '../ui/index.js';
import { ToolCard } from './ToolCard.js';

export function ToolsScreen({ navigation }) {
  const { isCompact, hasLargeText } = useViewport();
  const artworkSize = isCompact ? 76 : 96;
  const cardStyle = !hasLargeText && styles.cardInRow;
  return (
    <Screen
      hasBottomBar={false}
      header={<ScreenHeader title="Tools" subtitle="Small ways to work with what you feel." />}
    >
      <MoodPromptCard />
      <View style={[styles.cards, !hasLargeText && styles.cardRow]}>
        <ToolCard
          title="Thought Record"
          subtitle="Weigh a thought and rewrite it"
          tone="purple"
          style={cardStyle}
          artwork={<BalanceScale size={artworkSize} />}
          onPress={() => navigation.navigate('ThoughtRecordList')}
        />
        <ToolCard
          title="Worry Tree"
          subtitle="Act on it, or let it go"
          tone="green"
          style={cardStyle}
          artwork={<SmallTree size={artworkSize} />}
          onPress={() => navigation.navigate('WorryList')}
        />
      </View>
      <ListGroup>
        <JournalRow />
        <ListRow
          icon="shield"
          tone="red"
          title="My safety plan"
          subtitle="For the hardest moments"
          onPress={() => navigation.navigate('SafetyPlan')}
        />
        <ListRow
          icon="bar-chart-2"
          title="Progress"
          subtitle="Your scores and trends"
          onPress={() => navigation.navigate('Progress')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12 },
  cardInRow: { flex: 1 },
  cardRow: { flexDirection: 'row' },
});
