import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getThoughtRecordPage } from '../../database/thoughtRecordRepository.js';
import { MAXIMUM_SUMMARY_RECORD_COUNT, SUMMARY_WEEK_COUNTS } from '../../domain/summary.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { Button, Notice, PagedList, SPACING, Screen, ScreenHeader } from '../ui/index.js';
import { RecordOption } from './RecordOption.js';
import { SummaryOverview } from './SummaryOverview.js';
import { useSummarySharing } from './useSummarySharing.js';

export function SummaryScreen({ navigation }) {
  const today = useLocalDate();
  const [weekCount, setWeekCount] = useState(SUMMARY_WEEK_COUNTS[0]);
  const [recordIds, setRecordIds] = useState([]);
  const recordsQuery = usePagedDatabaseQuery(['summaryRecords'], getThoughtRecordPage);
  const shareMutation = useSummarySharing();

  function renderRecord({ item: record }) {
    const isSelected = recordIds.includes(record.id);
    const otherIds = recordIds.filter((id) => id !== record.id);
    return (
      <RecordOption
        record={record}
        isSelected={isSelected}
        isDisabled={otherIds.length === MAXIMUM_SUMMARY_RECORD_COUNT}
        onPress={() => setRecordIds(isSelected ? otherIds : [...otherIds, record.id])}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Summary" onBack={navigation.goBack} />}
      action={
        <Button
          icon="share"
          label="Share PDF"
          isLoading={shareMutation.isPending}
          onPress={() => shareMutation.mutate({ today, weekCount, recordIds })}
        />
      }
    >
      {shareMutation.isError && (
        <Notice
          tone="red"
          message="The PDF couldn’t be made. Your choices are still here, so try sharing again."
          style={styles.notice}
        />
      )}
      <PagedList
        query={recordsQuery}
        renderItem={renderRecord}
        ListHeaderComponent={
          <SummaryOverview
            today={today}
            weekCount={weekCount}
            selectedRecordCount={recordIds.length}
            onWeekCountChange={setWeekCount}
          />
        }
        emptyState={
          <Notice
            tone="purple"
            icon="search"
            message="When you write a thought record in Tools, you can add it here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
