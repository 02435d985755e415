import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  usePlaybackActions,
  usePlaybackPositionMs,
  usePlaybackState,
} from '../../contexts/PlaybackContext.js';
import {
  FadeIn,
  FractionRing,
  Icon,
  IconButton,
  IconTile,
  MAXIMUM_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  Touchable,
  Typography,
  useBottomBarLayout,
  useStyles,
} from '../ui/index.js';
import { CoverFrame } from './CoverFrame.js';
import { formatSleepTimer } from './sleepLabels.js';
import { useSleepTimer } from './useSleepTimer.js';

const STATUS_LABELS = { paused: 'Paused', failed: 'That didn’t play' };

/** Takes its own row above the tabs or, with isInBottomBar, the narrower space beside SOS. */
export function MiniPlayer({ isInBottomBar = false }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { margin } = useBottomBarLayout();
  const { item, status, isPlaying } = usePlaybackState();
  const { pausePlayback, resumePlayback, stopPlayback } = usePlaybackActions();
  const sleepTimer = useSleepTimer();

  if (item === null || status === 'finished') {
    return null;
  }
  const playingLabel = sleepTimer ? formatSleepTimer(sleepTimer, item.isLooping) : item.subtitle;
  const subtitle = STATUS_LABELS[status] ?? playingLabel;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAXIMUM_FONT_SCALES.fixed };

  return (
    <FadeIn style={[styles.bar, !isInBottomBar && { marginTop: 8, marginHorizontal: margin }]}>
      <Touchable
        label={`Open ${item.title}`}
        accessibilityHint={subtitle}
        onPress={() => navigation.navigate(item.route.name, item.route.params)}
        style={styles.summary}
      >
        {item.isSleepItem ? (
          <CoverFrame itemId={item.id} style={styles.cover} />
        ) : (
          <IconTile icon="headphones" tone="gold" />
        )}
        <View style={styles.text}>
          <Typography variant="secondaryStrong" {...textProps}>
            {item.title}
          </Typography>
          <Typography variant="caption" {...textProps}>
            {subtitle}
          </Typography>
        </View>
      </Touchable>
      <Touchable
        label={`${isPlaying ? 'Pause' : 'Resume'} ${item.title}`}
        onPress={isPlaying ? pausePlayback : resumePlayback}
        style={styles.toggle}
      >
        <PositionRing item={item}>
          <Icon
            name={isPlaying ? 'pause' : 'play'}
            size={16}
            style={!isPlaying && styles.playIcon}
          />
        </PositionRing>
      </Touchable>
      {!isInBottomBar && (
        <IconButton variant="plain" icon="x" label={`Stop ${item.title}`} onPress={stopPlayback} />
      )}
    </FadeIn>
  );
}

function PositionRing({ item, children }) {
  const positionMs = usePlaybackPositionMs();
  const fraction = item.isLooping ? 1 : positionMs / item.durationMs;
  return (
    <FractionRing fraction={fraction} size={38} strokeWidth={2.5} color="highlight">
      {children}
    </FractionRing>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 7,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.raised,
    },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    cover: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.tile },
    text: { flex: 1 },
    toggle: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    playIcon: { marginLeft: 2 },
  });
