import { MINIMUM_GROUP_SIZE } from '../../domain/advancedInsights.js';
import { formatCount } from '../../utils/formatting.js';
import { HourChart } from './HourChart.js';
import { InsightCard } from './InsightCard.js';

const TITLES_BY_DAY_PART = {
  morning: 'Most often in the morning',
  midday: 'Most often in the middle of the day',
  evening: 'Most often in the evening',
  night: 'Most often at night',
};

function formatDescription({ sampleSize, peakDayPart }) {
  if (sampleSize === 0) {
    return 'No sessions so far. If you ever need SOS, the times show up here.';
  }
  const sessionsText = formatCount(sampleSize, 'session');
  if (sampleSize < MINIMUM_GROUP_SIZE) {
    return `${sessionsText} so far, too few to show a pattern.`;
  }
  return peakDayPart
    ? `From your last ${sessionsText}.`
    : `No time of day stands out in your last ${sessionsText}.`;
}

export function SosByHourCard({ sampleSize, countsByHour, peakDayPart }) {
  return (
    <InsightCard
      topic="SOS by hour"
      title={TITLES_BY_DAY_PART[peakDayPart] ?? 'When you reach for SOS'}
      description={formatDescription({ sampleSize, peakDayPart })}
    >
      <HourChart
        countsByHour={countsByHour}
        peakDayPart={peakDayPart}
        height={sampleSize === 0 ? 40 : 96}
      />
    </InsightCard>
  );
}
