import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { getSuggestedPlanTimes } from '../../domain/worry.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { MINUTE_MS } from '../../utils/dates.js';
import { Chip, ChipGroup, Heading, Notice } from '../ui/index.js';
import { PlanScheduleFields } from './PlanScheduleFields.js';

const LABELS_BY_OPTION_ID = {
  none: 'No set time',
  inOneHour: 'In an hour',
  thisMorning: 'This morning',
  thisEvening: 'This evening',
  tomorrowMorning: 'Tomorrow morning',
  custom: 'Another time',
};

/** planAt can also change without a press, when the draft is discarded. */
function getSelectedOptionId(planAt, pressedOption) {
  if (planAt === null) {
    return 'none';
  }
  return pressedOption?.planAt === planAt ? pressedOption.id : 'custom';
}

export function PlanTimePicker({ form }) {
  const { clock } = useServices();
  const epochMs = useClockValue((timestamp) => timestamp.epochMs - (timestamp.epochMs % MINUTE_MS));
  const { planAt } = form.values;
  const [pressedOption, setPressedOption] = useState(null);
  const selectedOptionId = getSelectedOptionId(planAt, pressedOption);
  const suggestions = getSuggestedPlanTimes(epochMs, clock.getUtcOffsetMinutes);
  const options = [
    { id: 'none', planAt: null },
    ...suggestions,
    { id: 'custom', planAt: planAt ?? suggestions[0].planAt },
  ];

  function selectOption(option) {
    setPressedOption(option);
    form.updateValues({ planAt: option.planAt });
  }

  return (
    <View style={styles.container}>
      <Heading variant="overline">When?</Heading>
      <ChipGroup role="radiogroup" aria-label="When">
        {options.map((option) => (
          <Chip
            key={option.id}
            role="radio"
            label={LABELS_BY_OPTION_ID[option.id]}
            isSelected={option.id === selectedOptionId}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipGroup>
      {planAt !== null && planAt <= epochMs && (
        <Notice
          icon="clock"
          message="That time has passed. Pick a later one if you’d like a reminder."
        />
      )}
      {planAt !== null && (
        <PlanScheduleFields
          planAt={planAt}
          isReminderEnabled={form.values.isReminderEnabled}
          onPlanAtChange={(nextPlanAt) => selectOption({ id: 'custom', planAt: nextPlanAt })}
          onReminderChange={(isReminderEnabled) => form.updateValues({ isReminderEnabled })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10, marginTop: -10 } });
