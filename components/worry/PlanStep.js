import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_WORRY_TEXT_LENGTH } from '../../domain/worry.js';
import { FormTextField } from '../entries/FormTextField.js';
import { SmallTree } from '../illustrations/tools/SmallTree.js';
import { Card, Typography } from '../ui/index.js';
import { PlanTimePicker } from './PlanTimePicker.js';

export function PlanStep({ form }) {
  const { hasLargeText } = useViewport();
  return (
    <>
      <Card tone="green" style={styles.worryCard}>
        {!hasLargeText && <SmallTree size={54} />}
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
  worryText: { flex: 1 },
  input: { minHeight: 80 },
});
