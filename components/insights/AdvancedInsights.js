import { getAdvancedInsights } from '../../database/advancedInsightsRepository.js';
import { isLocked } from '../../domain/access.js';
import {
  ADVANCED_INSIGHTS_FEATURE,
  MAXIMUM_SAMPLE_SIZE,
  MAXIMUM_TAG_COUNT,
} from '../../domain/advancedInsights.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { usePremium } from '../../hooks/usePremium.js';
import { QueryView, Skeleton, Typography } from '../ui/index.js';
import { InsightsExampleCard } from './InsightsExampleCard.js';
import { MoodByTagCard } from './MoodByTagCard.js';
import { SosByHourCard } from './SosByHourCard.js';
import { SosByToolCard } from './SosByToolCard.js';

const SKELETON_HEIGHT = 280;
const SAMPLE_NOTE = `These patterns cover up to your latest ${MAXIMUM_SAMPLE_SIZE} check-ins and ${MAXIMUM_SAMPLE_SIZE} SOS sessions, and your ${MAXIMUM_TAG_COUNT} most used tags.`;

export function AdvancedInsights() {
  const { hasPremium, isLoading } = usePremium();
  if (isLoading) {
    return <Skeleton height={SKELETON_HEIGHT} />;
  }
  return isLocked(ADVANCED_INSIGHTS_FEATURE, { hasPremium }) ? (
    <InsightsExampleCard />
  ) : (
    <InsightCards />
  );
}

function InsightCards() {
  const query = useDatabaseQuery(['advancedInsights'], getAdvancedInsights);
  return (
    <QueryView
      query={query}
      errorMessage="Your insights didn’t load. Nothing is lost."
      skeleton={<Skeleton count={3} height={SKELETON_HEIGHT} />}
    >
      {({ moodByTag, sosByHour, sosByTool }) => (
        <>
          <MoodByTagCard {...moodByTag} />
          <SosByHourCard {...sosByHour} />
          <SosByToolCard {...sosByTool} />
          <Typography variant="caption" align="center">
            {SAMPLE_NOTE}
          </Typography>
        </>
      )}
    </QueryView>
  );
}
