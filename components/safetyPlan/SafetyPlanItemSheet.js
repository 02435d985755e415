import { StyleSheet, View } from 'react-native';
import CONTENT from '../../content/safetyPlan.json' with { type: 'json' };
import {
  deleteSafetyPlanItem,
  getSafetyPlanItem,
  saveSafetyPlanItem,
} from '../../database/safetyPlanRepository.js';
import {
  MAXIMUM_CONTACT_NAME_LENGTH,
  MAXIMUM_SAFETY_PLAN_TEXT_LENGTH,
  safetyPlanItemSchema,
} from '../../domain/safetyPlan.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { useEntryForm } from '../../hooks/useEntryForm.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { FormTextField } from '../entries/FormTextField.js';
import { SaveErrorNotice } from '../entries/SaveErrorNotice.js';
import { UnsavedEditsNotice } from '../entries/UnsavedEditsNotice.js';
import {
  Button,
  Chip,
  ChipGroup,
  Heading,
  QueryView,
  Sheet,
  Skeleton,
  Typography,
} from '../ui/index.js';

export function SafetyPlanItemSheet({ navigation, route }) {
  const { section, itemId } = route.params;
  const content = CONTENT.sections[section];
  const form = useEntryForm({
    entryId: itemId,
    newEntryDraftKey: `safetyPlan.${section}`,
    defaultValues: { section, text: '', phoneNumber: '' },
    schema: safetyPlanItemSchema,
    getEntry: getSafetyPlanItem,
    saveEntry: saveSafetyPlanItem,
  });
  const deletion = useEntryDeletion({
    noun: content.noun,
    deleteEntry: deleteSafetyPlanItem,
    onDeleted: navigation.goBack,
  });
  const saveItem = () => form.submitForm(navigation.goBack);
  const Fields = section === 'contacts' ? ContactFields : TextItemFields;

  return (
    <Sheet
      onClose={navigation.goBack}
      action={
        form.query.isSuccess && (
          <Button label="Save" isLoading={form.isSubmitted} onPress={saveItem} />
        )
      }
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Heading variant="section">{content.title}</Heading>
          <Typography variant="secondary">{content.question}</Typography>
        </View>
        {itemId && <DeleteButton deletion={deletion} entryId={itemId} />}
      </View>
      <SaveErrorNotice form={form} onRetry={saveItem} />
      <DeletionErrorNotice deletion={deletion} />
      <UnsavedEditsNotice form={form} />
      <QueryView query={form.query} skeleton={<Skeleton height={80} count={2} />}>
        {() => <Fields form={form} content={content} />}
      </QueryView>
    </Sheet>
  );
}

function ContactFields({ form, content }) {
  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label={content.fieldLabel}
        autoCapitalize="words"
        characterLimit={MAXIMUM_CONTACT_NAME_LENGTH}
      />
      <FormTextField form={form} name="phoneNumber" label="Phone number" inputMode="tel" />
    </>
  );
}

function TextItemFields({ form, content }) {
  const { text } = form.values;
  // An idea replaces the text, so ideas are offered only until the user types.
  const areIdeasVisible = text === '' || content.ideas.includes(text);
  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label={content.fieldLabel}
        isLabelHidden
        placeholder="In your own words"
        multiline
        characterLimit={MAXIMUM_SAFETY_PLAN_TEXT_LENGTH}
        inputStyle={styles.input}
      />
      {areIdeasVisible && (
        <ChipGroup>
          {content.ideas.map((idea) => (
            <Chip
              key={idea}
              tone={content.tone}
              label={idea}
              onPress={() => form.updateValues({ text: idea })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, gap: 2 },
  input: { minHeight: 80 },
});
