import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MAXIMUM_FONT_SCALES, SIZES, Touchable, Typography } from '../ui/index.js';

export function MoodHistoryLink() {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Mood history"
      onPress={() => navigation.navigate('MoodHistory')}
      style={styles.link}
    >
      <Typography
        variant="secondaryStrong"
        color="green"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
      >
        History
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
