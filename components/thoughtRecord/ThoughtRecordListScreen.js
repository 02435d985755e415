import { StyleSheet } from 'react-native';
import { getThoughtRecordPage } from '../../database/thoughtRecordRepository.js';
import { getCreationDate } from '../../domain/entries.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { useUnfinishedDraft } from '../../hooks/useUnfinishedDraft.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { GroupedEntryList } from '../entries/GroupedEntryList.js';
import { UnfinishedDraftCard } from '../entries/UnfinishedDraftCard.js';
import { BalanceScale } from '../illustrations/tools/BalanceScale.js';
import {
  ArtworkDisc,
  Button,
  Card,
  Divider,
  EmptyState,
  Screen,
  ScreenHeader,
  Typography,
} from '../ui/index.js';
import { describeIntensityChange } from './intensityChange.js';
import { IntensityChangeRow } from './IntensityChangeRow.js';
import { THOUGHT_RECORD_DRAFT_KEY } from './useThoughtRecordForm.js';

export function ThoughtRecordListScreen({ navigation }) {
  const query = usePagedDatabaseQuery(['thoughtRecords'], getThoughtRecordPage);
  const draft = useUnfinishedDraft(THOUGHT_RECORD_DRAFT_KEY, ['thought', 'situation']);
  const openForm = () => navigation.navigate('ThoughtRecord');

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Thought Record" onBack={navigation.goBack} />}
      action={
        <Button label={draft ? 'Continue your record' : 'New thought record'} onPress={openForm} />
      }
    >
      <GroupedEntryList
        query={query}
        ListHeaderComponent={draft && <UnfinishedDraftCard draft={draft} onPress={openForm} />}
        renderEntry={(record) => (
          <RecordCard
            record={record}
            onPress={() => navigation.navigate('ThoughtRecordDetail', { recordId: record.id })}
          />
        )}
        entryHeight={170}
        emptyState={
          <EmptyState
            artwork={<ArtworkDisc tone="purple" Drawing={BalanceScale} />}
            title="Give a thought a fair hearing"
            message="Catch it, weigh the evidence, and put it more fairly. Seven short steps, about five minutes."
          />
        }
      />
    </Screen>
  );
}

function RecordCard({ record, onPress }) {
  const date = formatLocalDate(getCreationDate(record), 'long');
  const { badge } = describeIntensityChange(record);
  return (
    <Card
      label={`${date}, ${record.emotion}, ${badge.label}. ${record.balancedThought}`}
      onPress={onPress}
    >
      <Typography variant="secondary">{date}</Typography>
      <Typography variant="cardTitle" numberOfLines={3}>
        {record.balancedThought}
      </Typography>
      <Divider style={styles.divider} />
      <IntensityChangeRow record={record} />
    </Card>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: 6 } });
