import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { THOUGHT_TEXT_LIMIT } from '../../domain/thoughtRecord.js';
import { BulletList } from '../tools/BulletList.js';
import { FormTextField } from '../tools/FormTextField.js';
import { LabeledText } from '../tools/LabeledText.js';
import { Card, Chip, FadeIn, Heading, Typography } from '../ui/index.js';

/** A step with `questions` is about the thought, so it shows the thought instead of a prompt. */
export function TextStep({ form, step }) {
  const [isExampleVisible, setIsExampleVisible] = useState(false);
  const { fieldName, label, prompt, placeholder, questions, example } = step;
  return (
    <>
      {questions ? (
        <Card tone="purple">
          <LabeledText label="You thought" labelColor="purple" variant="cardTitle">
            {form.values.thought}
          </LabeledText>
        </Card>
      ) : (
        <Typography color="textSecondary">{prompt}</Typography>
      )}
      <FormTextField
        form={form}
        name={fieldName}
        label={label}
        isLabelHidden
        placeholder={placeholder}
        multiline
        autoFocus={!questions && form.values[fieldName] === ''}
        characterLimit={THOUGHT_TEXT_LIMIT}
      />
      {questions && (
        <>
          <Heading variant="overline" style={styles.questionsTitle}>
            Ask yourself
          </Heading>
          <BulletList texts={questions} variant="secondary" bulletColor="purple" />
        </>
      )}
      {isExampleVisible ? (
        <FadeIn>
          <Card tone="gold">
            <LabeledText label="For example" labelColor="gold">
              {example}
            </LabeledText>
          </Card>
        </FadeIn>
      ) : (
        <Chip
          tone="gold"
          icon="help-circle"
          label="Show an example"
          onPress={() => setIsExampleVisible(true)}
          style={styles.exampleButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  questionsTitle: { marginVertical: -6 },
  exampleButton: { alignSelf: 'flex-start' },
});
