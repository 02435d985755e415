import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { findScheduleEntry } from '../../domain/gad7Schedule.js';
import { Button, Card, Heading, Typography } from '../ui/index.js';
import { GAD7_CHECKPOINT_LABELS, GAD7_START_LABELS } from './gad7Labels.js';

const PROMPTS = {
  day1: { title: 'How have you been?', message: 'Seven questions give you a starting point.' },
  day7: {
    title: 'A week in. How are you?',
    message: 'The same seven questions, for an early look beside day 1.',
  },
  day30: {
    title: 'A month in. How are you?',
    message: 'The same seven questions, to see your first month side by side.',
  },
};

export function Gad7Prompt({ schedule }) {
  const navigation = useNavigation();
  const dueEntry = findScheduleEntry(schedule, 'due');
  if (!dueEntry) {
    return null;
  }

  const { checkpoint } = dueEntry;
  return (
    <Card tone="green">
      <Typography variant="overline" color="green">
        {`${GAD7_CHECKPOINT_LABELS[checkpoint]} check · 1 min`}
      </Typography>
      <Heading variant="section">{PROMPTS[checkpoint].title}</Heading>
      <Typography variant="secondary">{PROMPTS[checkpoint].message}</Typography>
      <Button
        isSmall
        label={GAD7_START_LABELS[checkpoint]}
        onPress={() => navigation.navigate('Gad7Questionnaire', { checkpoint })}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: 6 } });
