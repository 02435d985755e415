import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { PALETTES, TEXT_STYLES } from '../components/ui/theme.js';
import { DAY_MS, HOUR_MS, getLocalDate } from '../utils/dates.js';
import { formatLocalDate, formatLocalTime } from '../utils/formatting.js';
import { BILLING_RESULTS } from './fakeBilling.js';
import { SCENARIO_NAMES } from './scenarios/index.js';

const CLOCK_STEPS_MS = { '+2 hours': 2 * HOUR_MS, '+1 day': DAY_MS };

export function DevPanel({ services, onScenarioSelect, onClose }) {
  const { billing, clock, network } = services;
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);

  function advanceClock(stepName) {
    clock.advanceTime(CLOCK_STEPS_MS[stepName]);
    setTimestamp(clock.getTimestamp());
  }

  return (
    <View style={styles.panel}>
      <OptionGroup
        title="Scenario (replaces all data)"
        options={SCENARIO_NAMES}
        onSelect={onScenarioSelect}
      />
      <OptionGroup
        title={`App clock (set to ${formatLocalDate(getLocalDate(timestamp))}, ${formatLocalTime(timestamp)})`}
        options={Object.keys(CLOCK_STEPS_MS)}
        onSelect={advanceClock}
      />
      <OptionGroup
        title="Billing result"
        options={BILLING_RESULTS}
        initialOption={BILLING_RESULTS[0]}
        onSelect={billing.setResult}
      />
      <OptionGroup
        title="Network"
        options={['online', 'offline']}
        initialOption="online"
        onSelect={(option) => network.setIsOnline(option === 'online')}
      />
      {onClose && <OptionGroup title="Panel" options={['close']} onSelect={onClose} />}
    </View>
  );
}

/** With initialOption, the last selected option stays highlighted. */
function OptionGroup({ title, options, initialOption, onSelect }) {
  const [selectedOption, setSelectedOption] = useState(initialOption);

  function selectOption(option) {
    setSelectedOption(initialOption && option);
    onSelect(option);
  }

  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {options.map((option) => (
        <Pressable key={option} role="button" onPress={() => selectOption(option)}>
          <Text style={[styles.option, option === selectedOption && styles.selectedOption]}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const colors = PALETTES.light;

const styles = StyleSheet.create({
  panel: { width: 320, gap: 20, padding: 20, borderRadius: 24, backgroundColor: colors.surface },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { ...TEXT_STYLES.captionStrong, width: '100%', color: colors.textSecondary },
  option: {
    ...TEXT_STYLES.secondaryStrong,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: { color: colors.onPrimary, backgroundColor: colors.primary },
});
