import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { hasAdventureEnded } from '../../domain/adventures.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { Icon, RADII, Touchable, Typography, useColors, useStyles } from '../ui/index.js';

export function HomeActions({ homeState: { localDate, adventure, nextGiftDate, questBoard } }) {
  const styles = useStyles(createStyles);
  const hasReturned = useClockValue(
    (timestamp) => adventure !== null && hasAdventureEnded(adventure, timestamp),
  );
  const hasGift = nextGiftDate === localDate;
  const hasQuestReward =
    questBoard.expiredRewards.rewardCount > 0 ||
    questBoard.quests.some((quest) => quest.isClaimable);

  return (
    <View style={styles.row}>
      <ActionTile
        label="Adventure"
        routeName="Adventure"
        icon="compass"
        tone="green"
        hasReward={hasReturned}
      />
      <ActionTile label="Gift" routeName="DailyGift" icon="gift" tone="red" hasReward={hasGift} />
      <ActionTile
        label="Quests"
        routeName="Quests"
        icon="flag"
        tone="purple"
        hasReward={hasQuestReward}
      />
      <ActionTile label="Shop" routeName="Shop" icon="shopping-bag" tone="gold" />
    </View>
  );
}

function ActionTile({ label, routeName, icon, tone, hasReward = false }) {
  const navigation = useNavigation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { hasLargeText, isNarrow } = useViewport();
  return (
    <Touchable
      label={label}
      accessibilityHint={hasReward ? 'Something is waiting for you' : undefined}
      onPress={() => navigation.navigate(routeName)}
      style={[
        styles.tile,
        hasLargeText && styles.wideTile,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Typography
        variant="captionStrong"
        color={tone}
        align="center"
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {label}
      </Typography>
      {hasReward && <View style={styles.indicator} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
      flexGrow: 1,
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingVertical: 8,
      borderRadius: RADII.field,
    },
    // A shared minWidth gives the tiles equal widths. A longer label widens only its own tile.
    label: { minWidth: 60 },
    narrowLabel: { minWidth: 50 },
    wideTile: { flexBasis: '40%' },
    indicator: {
      position: 'absolute',
      top: -3,
      right: -1,
      width: 17,
      height: 17,
      borderRadius: RADII.pill,
      borderWidth: 3,
      borderColor: colors.background,
      backgroundColor: colors.highlight,
    },
  });
