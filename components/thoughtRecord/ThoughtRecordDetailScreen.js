import { deleteThoughtRecord, getThoughtRecord } from '../../database/thoughtRecordRepository.js';
import { getCreationDate } from '../../domain/entries.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { Button, Card, QueryView, Screen, ScreenHeader } from '../ui/index.js';
import { AnswerList } from './AnswerList.js';
import { IntensityChangeRow } from './IntensityChangeRow.js';
import { ThoughtComparisonCard } from './ThoughtComparisonCard.js';

export function ThoughtRecordDetailScreen({ navigation, route }) {
  const { recordId } = route.params;
  const query = useDatabaseQuery(['thoughtRecord', recordId], (database) =>
    getThoughtRecord(database, recordId),
  );
  const deletion = useEntryDeletion({
    noun: 'record',
    deleteEntry: deleteThoughtRecord,
    onDeleted: navigation.goBack,
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data && formatLocalDate(getCreationDate(query.data), 'medium')}
          onBack={navigation.goBack}
          trailing={<DeleteButton deletion={deletion} entryId={recordId} />}
        />
      }
      action={
        <Button
          variant="secondary"
          icon="edit-3"
          label="Edit"
          onPress={() => navigation.navigate('ThoughtRecord', { recordId })}
        />
      }
    >
      <DeletionErrorNotice deletion={deletion} />
      {/* `record` is null while the screen closes after a deletion. */}
      <QueryView query={query}>{(record) => record && <RecordDetails record={record} />}</QueryView>
    </Screen>
  );
}

function RecordDetails({ record }) {
  return (
    <>
      <ThoughtComparisonCard record={record} />
      <Card>
        <IntensityChangeRow record={record} />
      </Card>
      <AnswerList record={record} fieldNames={['situation', 'evidenceFor', 'evidenceAgainst']} />
    </>
  );
}
