import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { ListRow } from './ListRow.js';
import { RADII } from './theme.js';
import { useStyles } from './useTheme.js';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which gives it one accessible name and a full-width target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedValue(thumbOffset);

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 160,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset]);

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.activeThumb, { transform: [{ translateX }] }]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.outlineStrong,
    },
    activeTrack: { backgroundColor: colors.green },
    thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.thumb },
    activeThumb: { backgroundColor: colors.onPrimary },
  });
