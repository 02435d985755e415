import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  Card,
  Divider,
  FONTS,
  MAXIMUM_FONT_SCALES,
  TEXT_STYLES,
  Typography,
  useColors,
  useIsDarkScheme,
} from '../ui/index.js';

export function JournalInputs({ form, isNewEntry }) {
  const bodyInputRef = useRef(null);
  return (
    <Card style={styles.card}>
      <BorderlessInput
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
      <BorderlessInput
        ref={bodyInputRef}
        form={form}
        name="body"
        aria-label="Journal entry"
        placeholder="Start anywhere."
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.text}
        multiline
        autoFocus={isNewEntry}
        style={styles.body}
      />
    </Card>
  );
}

function BorderlessInput({ form, name, style, ...inputProps }) {
  const colors = useColors();
  const isDarkScheme = useIsDarkScheme();
  return (
    <>
      <TextInput
        value={form.values[name]}
        onChangeText={(text) => form.updateValues({ [name]: text })}
        keyboardAppearance={isDarkScheme ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.green}
        style={[styles.input, { color: colors.textPrimary }, style]}
        {...inputProps}
      />
      {form.errors[name] && (
        <Typography role="alert" variant="secondary" color="red" style={styles.error}>
          {form.errors[name]}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: 2 },
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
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
