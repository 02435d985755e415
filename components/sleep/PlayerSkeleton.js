import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADII, Screen, ScreenHeader, Skeleton, useStyles } from '../ui/index.js';

const PLAY_BUTTON_SIZE = 76;

/** The shapes of the cover, the title, the play button and the timer. */
export function PlayerSkeleton() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <View style={styles.cover} />
      <Skeleton height={12} radius={RADII.pill} style={styles.overline} />
      <View aria-hidden style={styles.controls}>
        <Skeleton height={28} radius={RADII.pill} style={styles.title} />
        <Skeleton height={12} radius={RADII.pill} />
        <Skeleton height={PLAY_BUTTON_SIZE} radius={RADII.pill} style={styles.playButton} />
        <Skeleton height={52} radius={RADII.pill} />
      </View>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cover: { flexGrow: 1, borderRadius: RADII.sheet, backgroundColor: colors.surfaceVariant },
    overline: { width: '30%', marginTop: 4 },
    controls: { gap: 18 },
    title: { width: '65%' },
    playButton: { width: PLAY_BUTTON_SIZE, alignSelf: 'center', marginTop: 20 },
  });
