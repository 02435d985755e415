import { StyleSheet, View } from 'react-native';
import { ROOM_HEIGHT, ROOM_WIDTH } from '../illustrations/room/roomLayout.js';
import { useRoomLayout } from '../pet/useRoomLayout.js';
import { RADII, SPACING, Skeleton, useStyles } from '../ui/index.js';

const ACTION_COUNT = 4;

/** Has the layout of the room, the energy meter, the actions and the goals. */
export function HomeSkeleton() {
  const styles = useStyles(createStyles);
  const { roomWidth, panelStyle } = useRoomLayout();
  return (
    <View>
      <Skeleton height={(roomWidth * ROOM_HEIGHT) / ROOM_WIDTH} radius={0} />
      <View aria-hidden style={[styles.panel, panelStyle]}>
        <Skeleton height={23} style={styles.title} />
        <Skeleton height={10} />
        <View style={styles.actions}>
          {Array.from({ length: ACTION_COUNT }, (_, index) => (
            <Skeleton key={index} height={58} radius={RADII.field} style={styles.action} />
          ))}
        </View>
        <Skeleton height={240} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: 12,
      paddingTop: SPACING.card,
      paddingHorizontal: SPACING.screen,
      backgroundColor: colors.background,
    },
    title: { width: '65%' },
    actions: { flexDirection: 'row', gap: 8 },
    action: { flex: 1 },
  });
