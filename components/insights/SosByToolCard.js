import { MINIMUM_GROUP_SIZE } from '../../domain/advancedInsights.js';
import { formatCount } from '../../utils/formatting.js';
import { SOS_TOOL_LABELS } from '../sos/sosLabels.js';
import { formatNames } from './formatNames.js';
import { GroupRow } from './GroupRow.js';
import { InsightCard } from './InsightCard.js';

export function SosByToolCard({ sampleSize, groups, highestKeys }) {
  const hasRate = groups.some(({ value }) => value !== null);
  const highestLabels = highestKeys.map((tool) => SOS_TOOL_LABELS[tool]);
  return (
    <InsightCard
      topic="SOS by skill"
      title={
        highestLabels.length > 0
          ? `Better most often after ${formatNames(highestLabels)}`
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
