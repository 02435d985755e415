import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  BorderlessInput,
  Card,
  Divider,
  FieldError,
  FONTS,
  MAXIMUM_FONT_SCALES,
  TEXT_STYLES,
} from '../ui/index.js';

export function JournalInputs({ form, isNewEntry }) {
  const bodyInputRef = useRef(null);
  return (
    <Card style={styles.card}>
      <JournalInput
        form={form}
        name="title"
        aria-label="Title"
        placeholder="Title (optional)"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current.focus()}
        style={styles.title}
      />
      <Divider />
      <JournalInput
        ref={bodyInputRef}
        form={form}
        name="body"
        aria-label="Journal entry"
        placeholder="Start anywhere."
        multiline
        autoFocus={isNewEntry}
        style={styles.body}
      />
    </Card>
  );
}

function JournalInput({ form, name, ...inputProps }) {
  return (
    <>
      <BorderlessInput
        value={form.values[name]}
        onChangeText={(text) => form.updateValues({ [name]: text })}
        {...inputProps}
      />
      <FieldError message={form.errors[name]} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: 2 },
  title: { minHeight: 50, fontFamily: FONTS.heading, fontSize: 20 },
  body: {
    ...TEXT_STYLES.reading,
    flex: 1,
    paddingTop: 10,
    paddingBottom: 10,
    textAlignVertical: 'top',
  },
  error: { paddingVertical: 10 },
});
