import { StyleSheet, View } from 'react-native';
import { MAXIMUM_MOOD_TAG_LENGTH } from '../../domain/mood.js';
import { FormTextField } from '../entries/FormTextField.js';
import { Chip, ChipGroup, Heading, IconButton, MAXIMUM_FONT_SCALES } from '../ui/index.js';

/** `form` is the result of useMoodCheckInForm. */
export function MoodTagPicker({ form }) {
  const { tags } = form.values;

  function toggleTag(tag) {
    const otherTags = tags.filter((selectedTag) => selectedTag !== tag);
    form.updateValues({ tags: tags.includes(tag) ? otherTags : [...tags, tag] });
  }

  return (
    <View style={styles.container}>
      <Heading variant="overline">What’s playing a part?</Heading>
      <ChipGroup>
        {form.tagOptions.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        form={form}
        name="tagInput"
        label="Your own tag"
        isLabelHidden
        placeholder="Your own tag"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        characterLimit={MAXIMUM_MOOD_TAG_LENGTH}
        error={form.errors.tags}
        returnKeyType="done"
        onSubmitEditing={form.submitTagInput}
        trailing={
          <IconButton
            variant="plain"
            icon="plus"
            label="Add tag"
            onPress={form.submitTagInput}
            style={styles.addButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, marginVertical: 4 },
  addButton: { marginLeft: -6, marginRight: -12 },
});
