import { MINIMUM_GROUP_SIZE } from '../../domain/advancedInsights.js';
import { formatCount } from '../../utils/formatting.js';
import { SOS_TOOL_LABELS } from '../sos/sosLabels.js';
import { GroupRow } from './GroupRow.js';
import { InsightCard } from './InsightCard.js';

export function SosByToolCard({ sampleSize, groups, highestKey }) {
  const hasRate = groups.some(({ value }) => value !== null);
  return (
    <InsightCard
      topic="SOS by skill"
      title={
        highestKey
          ? `Better most often after ${SOS_TOOL_LABELS[highestKey]}`
          : 'How each skill has felt'
      }
      description={
        hasRate
          ? `How often you felt better, from your last ${formatCount(sampleSize, 'answer')}.`
          : `How often you felt better appears once a skill has ${MINIMUM_GROUP_SIZE} answers.`
      }
    >
      {groups.map(({ key: tool, count, value }) => (
        <GroupRow
          key={tool}
          name={SOS_TOOL_LABELS[tool]}
          sampleText={formatCount(count, 'answer')}
          valueText={value === null ? null : `${value}%`}
          unitText="better"
          fraction={value / 100}
        />
      ))}
    </InsightCard>
  );
}
