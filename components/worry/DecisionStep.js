import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { ForkedTree } from '../illustrations/tools/ForkedTree.js';
import { FieldError, Notice, OptionCard, Typography } from '../ui/index.js';

const OPTIONS = [
  { isActionable: true, branch: 'yes', label: 'Yes', hint: 'There’s a step that I can take' },
  { isActionable: false, branch: 'no', label: 'No', hint: 'It’s out of my hands for now' },
];

export function DecisionStep({ form }) {
  const { isCompact } = useViewport();
  const playHaptic = useHaptics();
  const selectedOption = OPTIONS.find((option) => option.isActionable === form.values.isActionable);
  const willClearPlan = form.values.isActionable === false && Boolean(form.values.plan);
  const compactTreeHeight = willClearPlan || form.errors.isActionable ? 72 : 156;

  function selectOption({ isActionable }) {
    playHaptic('selection');
    form.updateValues({ isActionable });
  }

  return (
    <>
      <Typography color="textSecondary" numberOfLines={isCompact ? 3 : 4}>
        {`“${form.values.text.trim()}”`}
      </Typography>
      <View style={styles.tree}>
        <ForkedTree
          activeBranch={selectedOption?.branch}
          height={isCompact ? compactTreeHeight : 262}
        />
      </View>
      <FieldError message={form.errors.isActionable} align="center" />
      {willClearPlan && <Notice message="Letting it go also clears the step you wrote." />}
      <View role="radiogroup" aria-label="Can I act on it?" style={styles.options}>
        {OPTIONS.map((option) => (
          <OptionCard
            key={option.branch}
            label={option.label}
            accessibilityHint={option.hint}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <View style={styles.optionText}>
              <Typography variant="section" align="center">
                {option.label}
              </Typography>
              <Typography variant="secondary" align="center">
                {option.hint}
              </Typography>
            </View>
          </OptionCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tree: { flexGrow: 1, justifyContent: 'center' },
  options: { flexDirection: 'row', gap: 12 },
  option: { flex: 1 },
  optionText: { flex: 1, gap: 2, paddingVertical: 6 },
});
