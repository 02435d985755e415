import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../ui/index.js';

const ROWS = [
  { routeName: 'Disclaimer', icon: 'info', tone: 'red', subtitle: 'Self-help, not medical care' },
  {
    routeName: 'Privacy',
    icon: 'lock',
    tone: 'green',
    subtitle: 'What stays here, and what is sent',
  },
  { routeName: 'Terms', icon: 'file-text', tone: 'purple', subtitle: 'Using Stillpaw and Premium' },
  { routeName: 'Credits', icon: 'award', tone: 'gold', subtitle: 'Thanks and licenses' },
];

export function AboutSettings() {
  const navigation = useNavigation();
  return (
    <ListGroup title="About">
      {ROWS.map(({ routeName, ...rowProps }) => (
        <ListRow
          key={routeName}
          title={routeName}
          onPress={() => navigation.navigate(routeName)}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
