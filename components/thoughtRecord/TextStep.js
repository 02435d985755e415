import { StyleSheet } from 'react-native';
import { MAXIMUM_THOUGHT_TEXT_LENGTH } from '../../domain/thoughtRecord.js';
import { FormTextField } from '../entries/FormTextField.js';
import { BulletList, Card, Heading, LabeledText, Typography } from '../ui/index.js';
import { AnswerList } from './AnswerList.js';
import { ExampleDisclosure } from './ExampleDisclosure.js';

/** A step with `questions` is about the thought, so it shows the thought instead of a prompt. */
export function TextStep({ form, step }) {
  const { fieldName, label, prompt, placeholder, questions, example } = step;
  return (
    <>
      {questions ? (
        <Card tone="purple">
          <LabeledText
            label="You thought"
            labelColor="purple"
            variant="cardTitle"
            numberOfLines={5}
          >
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
        characterLimit={MAXIMUM_THOUGHT_TEXT_LENGTH}
      />
      {questions && (
        <>
          <Heading variant="overline" style={styles.questionsTitle}>
            Ask yourself
          </Heading>
          <BulletList texts={questions} variant="secondary" bulletColor="purple" />
        </>
      )}
      <ExampleDisclosure example={example} />
      {fieldName === 'balancedThought' && (
        <AnswerList record={form.values} fieldNames={['evidenceFor', 'evidenceAgainst']} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  questionsTitle: { marginVertical: -6 },
});
