import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { BalanceScale } from '../illustrations/tools/BalanceScale.js';
import { SmallTree } from '../illustrations/tools/SmallTree.js';
import { JournalRow } from '../journal/JournalRow.js';
import { MoodPromptCard } from '../mood/MoodPromptCard.js';
import { SafetyPlanRow } from '../safetyPlan/SafetyPlanRow.js';
import { ListGroup, ListRow, Screen, ScreenHeader } from '../ui/index.js';
import { ToolCard } from './ToolCard.js';

export function ToolsScreen({ navigation }) {
  const { isCompact, isNarrow, hasLargeText } = useViewport();
  const compactArtworkSize = isNarrow ? 56 : 76;
  const artworkSize = isCompact ? compactArtworkSize : 96;
  const areCardsStacked = isNarrow || hasLargeText;
  return (
    <Screen
      hasBottomBar={false}
      header={<ScreenHeader title="Tools" subtitle="Small ways to work with what you feel." />}
    >
      <MoodPromptCard />
      <View style={[styles.cards, !areCardsStacked && styles.cardRow]}>
        <ToolCard
          title="Thought Record"
          subtitle="Weigh a thought and rewrite it"
          tone="purple"
          isFullWidth={areCardsStacked}
          artwork={<BalanceScale size={artworkSize} />}
          onPress={() => navigation.navigate('ThoughtRecordList')}
        />
        <ToolCard
          title="Worry Tree"
          subtitle="Act on it, or let it go"
          tone="green"
          isFullWidth={areCardsStacked}
          artwork={<SmallTree size={artworkSize} />}
          onPress={() => navigation.navigate('WorryList')}
        />
      </View>
      <ListGroup>
        <JournalRow />
        <SafetyPlanRow />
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
  cardRow: { flexDirection: 'row' },
});
