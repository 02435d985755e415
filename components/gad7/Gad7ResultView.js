import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getGad7Band } from '../../domain/gad7.js';
import {
  Card,
  FadeIn,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  SPACING,
  Typography,
} from '../ui/index.js';
import { Gad7ChangeCard } from './Gad7ChangeCard.js';
import { Gad7Gauge } from './Gad7Gauge.js';
import { GAD7_BAND_LABELS, GAD7_CHECKPOINT_LABELS, formatGad7ResultDate } from './gad7Labels.js';
import { describeGad7Result, getReferralMessage } from './resultLabels.js';

const CHECKPOINT_CAPTIONS = {
  day1: 'Your starting point',
  day7: 'An early look',
  day30: 'One month on',
};

/** `comparison` is a result of getGad7Comparison. Day 1 needs only { result: { checkpoint, total } }. */
export function Gad7ResultView({ comparison, isLate = false, children }) {
  const navigation = useNavigation();
  const { isCompact } = useViewport();
  const { result, baselineResult } = comparison;
  const { checkpoint, total } = result;
  const band = getGad7Band(total);
  const { title, explanation } = describeGad7Result(comparison);
  const caption =
    isLate || checkpoint === 'extra'
      ? `Taken ${formatGad7ResultDate(result)}`
      : CHECKPOINT_CAPTIONS[checkpoint];
  const crisisLink = band === 'severe' && (
    <ListGroup>
      <ListRow
        icon="heart"
        tone="red"
        title="Get help now"
        subtitle="That’s a lot to carry. If it feels like too much, talk to someone today."
        onPress={() => navigation.navigate('Crisis')}
      />
    </ListGroup>
  );

  return (
    <FadeIn style={styles.content}>
      <View style={styles.titles}>
        <Typography variant="overline">{`${GAD7_CHECKPOINT_LABELS[checkpoint]} · ${caption}`}</Typography>
        <Heading>{title}</Heading>
      </View>
      {/* On a small screen the link comes first, so that it needs no scrolling. */}
      {isCompact && crisisLink}
      <Card>
        <Gad7Gauge totalScore={total} />
        <Heading variant="section" align="center">{`${GAD7_BAND_LABELS[band]} anxiety`}</Heading>
        <Typography variant="secondary" align="center">
          {`A snapshot, not a diagnosis. ${getReferralMessage(comparison)}`}
        </Typography>
      </Card>
      {!isCompact && crisisLink}
      {baselineResult && <Gad7ChangeCard comparison={comparison} explanation={explanation} />}
      {checkpoint === 'day7' && !isLate && (
        <Notice message="This check covers some of the same days as your first, so day 30 will tell you more." />
      )}
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap }, titles: { gap: 6 } });
