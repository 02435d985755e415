import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useReturnTime } from '../adventures/useReturnTime.js';
import { AwayNote } from '../illustrations/AwayNote.js';
import { Touchable, Typography } from '../ui/index.js';

// Fits a time such as "12:00 PM" on one line.
const MINIMUM_NOTE_WIDTH = 118;

export function ReturnNote({ adventure, size }) {
  const navigation = useNavigation();
  const returnTime = useReturnTime(adventure);
  return (
    <Touchable
      label={`Gone exploring. Back at ${returnTime}`}
      onPress={() => navigation.navigate('Adventure')}
      style={styles.button}
    >
      <AwayNote width={Math.max(0.8 * size, MINIMUM_NOTE_WIDTH)}>
        <Typography variant="caption" align="center" maxFontSizeMultiplier={1}>
          Back at
        </Typography>
        <Typography variant="cardTitle" align="center" maxFontSizeMultiplier={1}>
          {returnTime}
        </Typography>
      </AwayNote>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
