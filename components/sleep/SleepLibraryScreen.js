import { useContent } from '../../hooks/useContent.js';
import { Screen, ScreenHeader, Typography } from '../ui/index.js';
import { MiniPlayer } from './MiniPlayer.js';
import { SleepItemCard } from './SleepItemCard.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

export function SleepLibraryScreen({ navigation, route }) {
  const { kind } = route.params;
  const { plural, summary } = SLEEP_KIND_LABELS[kind];
  const items = useContent().sleepItems.filter((item) => item.kind === kind);

  return (
    <Screen
      header={<ScreenHeader title={plural} onBack={navigation.goBack} />}
      action={<MiniPlayer isInBottomBar />}
    >
      <Typography color="textSecondary">{summary}</Typography>
      {items.map((item) => (
        <SleepItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
