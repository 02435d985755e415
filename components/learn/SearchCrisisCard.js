import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button, Card, Heading, Typography } from '../ui/index.js';

const MESSAGE = 'If you’re thinking about hurting yourself, someone is there to talk right now.';

/** Replaces the search results. It starts at the top, so its button stays above the keyboard. */
export function SearchCrisisCard() {
  const navigation = useNavigation();
  useAnnouncement(MESSAGE);

  return (
    <Card tone="red">
      <Heading variant="section">Talk to a person now</Heading>
      <Typography>{MESSAGE}</Typography>
      <Button
        icon="phone"
        label="Get help now"
        onPress={() => navigation.navigate('Crisis')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 8 } });
