import { StyleSheet } from 'react-native';
import { getCreationDate } from '../../domain/entries.js';
import { MAXIMUM_JOURNAL_BODY_LENGTH, isJournalEntryEmpty } from '../../domain/journal.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { formatDayName } from '../../utils/formatting.js';
import { countCodePoints } from '../../utils/text.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { FormScreen } from '../entries/FormScreen.js';
import { Heading, MAXIMUM_FONT_SCALES, SPACING, ScreenHeader, Typography } from '../ui/index.js';
import { ExerciseInstructions } from './ExerciseInstructions.js';
import { JournalInputs } from './JournalInputs.js';
import { JournalPrompts } from './JournalPrompts.js';
import { useJournalEditor } from './useJournalEditor.js';

/** The optional route parameters are entryId and exerciseText, which comes from a lesson. */
export function JournalEditorScreen({ navigation, route }) {
  const { entryId, exerciseText } = route.params ?? {};
  const today = useLocalDate();
  const { form, deletion, finishEditing } = useJournalEditor(entryId);
  const entryDate = form.values.createdAt ? getCreationDate(form.values) : today;

  // The body input scrolls instead of the screen, so the platform keeps the caret visible.
  return (
    <FormScreen
      form={form}
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          trailing={entryId && <DeleteButton deletion={deletion} entryId={entryId} />}
        >
          <Heading
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
          >
            {formatDayName(entryDate, today)}
          </Heading>
          <SaveStatus form={form} />
        </ScreenHeader>
      }
      actionLabel="Done"
      onAction={finishEditing}
    >
      <DeletionErrorNotice deletion={deletion} />
      {exerciseText && <ExerciseInstructions text={exerciseText} />}
      <JournalInputs form={form} isNewEntry={!entryId} />
      {!exerciseText && isJournalEntryEmpty(form.values) && (
        <JournalPrompts
          selectedPrompt={form.values.title}
          onSelect={(title) => form.updateValues({ title })}
        />
      )}
    </FormScreen>
  );
}

function getSaveStatusLabel({ hasDraftError, isValid }) {
  if (hasDraftError) {
    return 'Not saved yet';
  }
  return isValid ? 'Saved' : 'Too long';
}

function SaveStatus({ form }) {
  const characterCount = countCodePoints(form.values.body);
  const counter = `${characterCount.toLocaleString()} / ${MAXIMUM_JOURNAL_BODY_LENGTH.toLocaleString()}`;
  const status = getSaveStatusLabel(form);
  return (
    <Typography
      variant="caption"
      color={form.isValid ? 'textSecondary' : 'red'}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
    >
      {isJournalEntryEmpty(form.values) ? 'Saves as you type' : `${status} · ${counter}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
