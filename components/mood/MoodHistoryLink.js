import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { IconButton, MAXIMUM_FONT_SCALES, SIZES, Touchable, Typography } from '../ui/index.js';

// Below this width, the text would wrap the heading beside it.
const TEXT_LINK_MINIMUM_WIDTH = 375;

export function MoodHistoryLink() {
  const navigation = useNavigation();
  const { width } = useViewport();
  const buttonProps = { label: 'Mood history', onPress: () => navigation.navigate('MoodHistory') };

  if (width < TEXT_LINK_MINIMUM_WIDTH) {
    return <IconButton variant="plain" icon="calendar" style={styles.icon} {...buttonProps} />;
  }
  return (
    <Touchable style={styles.link} {...buttonProps}>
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
  icon: { marginLeft: -18, marginRight: -12 },
  link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
