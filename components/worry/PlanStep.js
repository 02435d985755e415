import { StyleSheet, View } from 'react-native';
import { MAXIMUM_WORRY_TEXT_LENGTH } from '../../domain/worry.js';
import { FormTextField } from '../entries/FormTextField.js';
import { ForkedTree } from '../illustrations/tools/ForkedTree.js';
import { Card, Typography } from '../ui/index.js';
import { PlanTimePicker } from './PlanTimePicker.js';

export function PlanStep({ form }) {
  return (
    <>
      <Card tone="green" style={styles.worryCard}>
        <View style={styles.tree}>
          <ForkedTree activeBranch="yes" height={54} />
        </View>
        <Typography numberOfLines={3} style={styles.worryText}>
          {form.values.text}
        </Typography>
      </Card>
      <FormTextField
        form={form}
        name="plan"
        label="Plan"
        isLabelHidden
        placeholder="I will…"
        multiline
        characterLimit={MAXIMUM_WORRY_TEXT_LENGTH}
        inputStyle={styles.input}
      />
      <PlanTimePicker form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  worryCard: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  tree: { width: 72 },
  worryText: { flex: 1 },
  input: { minHeight: 80 },
});
