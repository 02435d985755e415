import { StyleSheet, View } from 'react-native';
import { getGad7ResultPage } from '../../database/gad7Repository.js';
import { getGad7Band } from '../../domain/gad7.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import {
  GAD7_BAND_LABELS,
  GAD7_CHECKPOINT_LABELS,
  GAD7_START_LABELS,
  formatGad7ResultDate,
} from '../gad7/gad7Labels.js';
import { Gad7ScoreTile } from '../gad7/Gad7ScoreTile.js';
import {
  EmptyState,
  Heading,
  ListGroup,
  ListRow,
  PagedList,
  SPACING,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../ui/index.js';
import { ItemComparisonCard } from './ItemComparisonCard.js';
import { ScoreHistoryCard } from './ScoreHistoryCard.js';

export function Gad7DetailScreen({ navigation }) {
  const query = usePagedDatabaseQuery(['gad7Results'], getGad7ResultPage);
  const hasResults = query.data?.length > 0;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Your checks" onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        ListHeaderComponent={hasResults ? <Charts /> : null}
        renderItem={({ item }) => (
          <ResultRow
            result={item}
            onPress={() => navigation.navigate('Gad7Result', { resultId: item.id })}
          />
        )}
        skeleton={<Skeleton height={360} count={2} />}
        emptyState={
          <EmptyState
            title="No checks yet"
            message="Seven questions give you a starting point."
            actionLabel={GAD7_START_LABELS.day1}
            onAction={() => navigation.navigate('Gad7Questionnaire', { checkpoint: 'day1' })}
          />
        }
      />
    </Screen>
  );
}

function Charts() {
  return (
    <View style={styles.charts}>
      <ScoreHistoryCard />
      <ItemComparisonCard />
      <Heading variant="overline" style={styles.listTitle}>
        Every check
      </Heading>
    </View>
  );
}

function ResultRow({ result, onPress }) {
  const title = GAD7_CHECKPOINT_LABELS[result.checkpoint];
  const bandLabel = GAD7_BAND_LABELS[getGad7Band(result.total)];
  return (
    <ListGroup>
      <ListRow
        label={`${title}, score ${result.total}`}
        leading={<Gad7ScoreTile totalScore={result.total} />}
        title={title}
        subtitle={`${bandLabel} · ${formatGad7ResultDate(result, 'medium')}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ charts: { gap: SPACING.gap }, listTitle: { marginTop: 6 } });
