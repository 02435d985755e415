import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_WORRY_TEXT_LENGTH } from '../../domain/worry.js';
import { FormTextField } from '../entries/FormTextField.js';
import { ForkedTree } from '../illustrations/tools/ForkedTree.js';
import { Typography } from '../ui/index.js';

export function WorryTextStep({ form }) {
  const { isCompact } = useViewport();
  return (
    <>
      <Typography color="textSecondary">One worry at a time. The others can wait.</Typography>
      <FormTextField
        form={form}
        name="text"
        label="Worry"
        isLabelHidden
        placeholder="I’m worried that…"
        multiline
        characterLimit={MAXIMUM_WORRY_TEXT_LENGTH}
      />
      <View style={styles.tree}>
        <ForkedTree height={isCompact ? 132 : 262} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ tree: { flexGrow: 1, justifyContent: 'center' } });
