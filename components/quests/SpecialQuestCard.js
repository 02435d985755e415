import { StyleSheet } from 'react-native';
import { countCalendarDays } from '../../utils/dates.js';
import { SectionCard, Typography } from '../ui/index.js';
import { QuestRow } from './QuestRow.js';

export function SpecialQuestCard({ quests, localDate }) {
  const quest = quests.find(({ type }) => type === 'special');
  const remainingDayCount = countCalendarDays(localDate, quest.lastDay) + 1;
  return (
    <SectionCard
      title="Special quest"
      detail={remainingDayCount === 1 ? 'Until midnight' : `${remainingDayCount} days left`}
    >
      <Typography variant="section" style={styles.name}>
        {quest.name}
      </Typography>
      <QuestRow key={quest.rewardId} quest={quest} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 4, marginBottom: -4 } });
