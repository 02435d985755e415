import { StyleSheet } from 'react-native';
import { countCalendarDays } from '../../utils/dates.js';
import { SectionCard, Typography } from '../ui/index.js';
import { QuestRow } from './QuestRow.js';

function formatRemainingTime({ lastDay, isComplete }, localDate) {
  const dayCount = countCalendarDays(localDate, lastDay) + 1;
  if (isComplete) {
    return dayCount === 1 ? 'New tomorrow' : `New in ${dayCount} days`;
  }
  return dayCount === 1 ? 'Until midnight' : `${dayCount} days left`;
}

export function SpecialQuestCard({ quests, localDate }) {
  const quest = quests.find(({ type }) => type === 'special');
  return (
    <SectionCard title="Special quest" detail={formatRemainingTime(quest, localDate)}>
      <Typography variant="section" style={styles.name}>
        {quest.name}
      </Typography>
      <QuestRow key={quest.rewardId} quest={quest} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 4, marginBottom: -4 } });
