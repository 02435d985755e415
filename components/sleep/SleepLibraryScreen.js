import { useContent } from '../../hooks/useContent.js';
import { Screen, ScreenHeader } from '../ui/index.js';
import { MiniPlayer } from './MiniPlayer.js';
import { SleepItemCard } from './SleepItemCard.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

export function SleepLibraryScreen({ navigation, route }) {
  const { kind } = route.params;
  const { plural, summary } = SLEEP_KIND_LABELS[kind];
  const items = useContent().sleepItems.filter((item) => item.kind === kind);

  return (
    <Screen
      header={<ScreenHeader title={plural} subtitle={summary} onBack={navigation.goBack} />}
      action={<MiniPlayer isInBottomBar />}
    >
      {items.map((item) => (
        <SleepItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
