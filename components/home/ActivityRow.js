import { useNavigation } from '@react-navigation/native';
import { ListRow, SelectionMark } from '../ui/index.js';
import { ACTIVITIES, openActivity } from './activities.js';

/** Opens the tool for `kind` until isDone. */
export function ActivityRow({ kind, title, subtitle, isDone }) {
  const navigation = useNavigation();
  const { icon, tone } = ACTIVITIES[kind];
  if (isDone) {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        trailing={<SelectionMark isSelected />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      onPress={() => openActivity(navigation, kind)}
    />
  );
}
