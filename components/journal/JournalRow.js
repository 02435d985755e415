import { useNavigation } from '@react-navigation/native';
import { getJournalSummary } from '../../database/journalRepository.js';
import { getCreationDate } from '../../domain/entries.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { countCalendarDays } from '../../utils/dates.js';
import { formatCount, formatLocalDate } from '../../utils/formatting.js';
import { ListRow } from '../ui/index.js';

const NAMES_BY_ELAPSED_DAY_COUNT = ['today', 'yesterday'];

function formatSummary({ entryCount, latestEntry }, today) {
  const latestDate = getCreationDate(latestEntry);
  const dayName =
    NAMES_BY_ELAPSED_DAY_COUNT[countCalendarDays(latestDate, today)] ?? formatLocalDate(latestDate);
  return `${formatCount(entryCount, 'entry', 'entries')} · last one ${dayName}`;
}

export function JournalRow() {
  const navigation = useNavigation();
  const today = useLocalDate();
  // The default subtitle also covers a failed query, which the list reports when it opens.
  const { data: summary } = useDatabaseQuery(['journalSummary'], getJournalSummary);
  return (
    <ListRow
      icon="edit-3"
      tone="gold"
      title="Journal"
      subtitle={summary?.latestEntry ? formatSummary(summary, today) : 'A private place to write'}
      onPress={() => navigation.navigate('JournalList')}
    />
  );
}
