import { StyleSheet, View } from 'react-native';
import { LabeledText, ListGroup } from '../ui/index.js';

const LABELS_BY_FIELD_NAME = {
  situation: 'What happened',
  evidenceFor: 'Evidence for',
  evidenceAgainst: 'Evidence against',
};

/** Lists the fieldNames of `record` that are not blank. */
export function AnswerList({ record, fieldNames }) {
  const answeredFieldNames = fieldNames.filter((fieldName) => record[fieldName].trim() !== '');
  if (answeredFieldNames.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {answeredFieldNames.map((fieldName) => (
        <View key={fieldName} style={styles.answer}>
          <LabeledText label={LABELS_BY_FIELD_NAME[fieldName]}>{record[fieldName]}</LabeledText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: 14, paddingHorizontal: 2 } });
