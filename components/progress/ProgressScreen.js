import { AdvancedInsights } from '../insights/AdvancedInsights.js';
import { MoodTrendCard } from '../mood/MoodTrendCard.js';
import { ShareSummaryButton } from '../summary/ShareSummaryButton.js';
import { Screen, ScreenHeader } from '../ui/index.js';

export function ProgressScreen({ navigation }) {
  return (
    <Screen
      header={
        <ScreenHeader
          title="Progress"
          onBack={navigation.goBack}
          trailing={<ShareSummaryButton />}
        />
      }
    >
      <MoodTrendCard />
      <AdvancedInsights />
    </Screen>
  );
}
