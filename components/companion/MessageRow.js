import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../ui/index.js';
import { Bubble } from './Bubble.js';
import { CrisisCard } from './CrisisCard.js';
import { DaySeparator } from './DaySeparator.js';

/** A crisis card lies between a message and its reply, whichever of the two it belongs to. */
export const MessageRow = memo(function MessageRow({ role, text, hasCrisisCard, separatorDate }) {
  const isUser = role === 'user';
  return (
    <View style={styles.row}>
      {separatorDate && <DaySeparator localDate={separatorDate} />}
      {hasCrisisCard && !isUser && <CrisisCard />}
      <Bubble isUser={isUser} label={`${isUser ? 'You' : 'Companion'}: ${text}`}>
        <Typography selectable color={isUser ? 'onPrimary' : 'textPrimary'}>
          {text}
        </Typography>
      </Bubble>
      {hasCrisisCard && isUser && <CrisisCard />}
    </View>
  );
});

const styles = StyleSheet.create({ row: { gap: 12, paddingBottom: 12 } });
