import { StyleSheet } from 'react-native';
import { deleteMoodCheckIn } from '../../database/moodRepository.js';
import { getCreationTimestamp } from '../../domain/entries.js';
import { MAXIMUM_MOOD_NOTE_LENGTH } from '../../domain/mood.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { formatDayName, formatLocalTime } from '../../utils/formatting.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { FormScreen } from '../entries/FormScreen.js';
import { FormTextField } from '../entries/FormTextField.js';
import { UnsavedEditsNotice } from '../entries/UnsavedEditsNotice.js';
import { Card, FieldError, Heading, ScreenHeader, Typography } from '../ui/index.js';
import { MoodScale } from './MoodScale.js';
import { MoodTagPicker } from './MoodTagPicker.js';
import { RestoredCheckInNotice } from './RestoredCheckInNotice.js';
import { useMoodCheckInForm } from './useMoodCheckInForm.js';

export function MoodCheckInScreen({ navigation, route }) {
  const { checkInId, score: initialScore } = route.params ?? {};
  const form = useMoodCheckInForm({ checkInId, initialScore });
  const deletion = useEntryDeletion({
    noun: 'check-in',
    deleteEntry: deleteMoodCheckIn,
    onDeleted: navigation.goBack,
  });

  return (
    <FormScreen
      form={form}
      header={
        <ScreenHeader
          title="Check-in"
          onBack={navigation.goBack}
          trailing={checkInId && <DeleteButton deletion={deletion} entryId={checkInId} />}
        />
      }
      actionLabel="Save"
      onAction={() => form.submitForm(navigation.goBack)}
    >
      <DeletionErrorNotice deletion={deletion} />
      {checkInId ? <UnsavedEditsNotice form={form} /> : <RestoredCheckInNotice form={form} />}
      <Card style={styles.scaleCard}>
        {form.values.createdAt !== undefined && <CheckInTime checkIn={form.values} />}
        <Heading variant="section">
          {checkInId ? 'How were you feeling?' : 'How are you right now?'}
        </Heading>
        <MoodScale value={form.values.score} onChange={(score) => form.updateValues({ score })} />
        <FieldError message={form.errors.score} />
      </Card>
      <MoodTagPicker form={form} />
      <FormTextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Anything you’d like to remember"
        multiline
        characterLimit={MAXIMUM_MOOD_NOTE_LENGTH}
        inputStyle={styles.note}
      />
    </FormScreen>
  );
}

function CheckInTime({ checkIn }) {
  const dayName = formatDayName(checkIn.localDate, useLocalDate());
  const time = formatLocalTime(getCreationTimestamp(checkIn));
  return <Typography variant="overline">{`${dayName} · ${time}`}</Typography>;
}

const styles = StyleSheet.create({ scaleCard: { gap: 10 }, note: { minHeight: 88 } });
