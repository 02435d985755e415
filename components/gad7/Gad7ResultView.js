import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  MINIMUM_REFERRAL_SCORE,
  compareGad7Scores,
  getGad7Band,
  getReferralReason,
} from '../../domain/gad7.js';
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

const CHECKPOINT_CAPTIONS = {
  day1: 'Your starting point',
  day7: 'An early look',
  day30: 'One month on',
};

const TITLES = {
  baseline: 'Thank you for being honest with yourself.',
  lower: 'It sounds like things have eased.',
  same: 'You showed up, and that matters.',
  higher: 'It sounds like a harder stretch.',
};

const ADVICE = {
  score: `At ${MINIMUM_REFERRAL_SCORE} or more, it is worth talking with a doctor or therapist too.`,
  increase: 'After a rise like this, it is worth talking with a doctor or therapist too.',
  none: 'Panic can come with any score, so trust how you feel too.',
};

/** `result` has checkpoint and total. A late or extra one also has takenAt and utcOffsetMinutes. */
export function Gad7ResultView({ result, baselineResult = null, isLate = false, children }) {
  const navigation = useNavigation();
  const { checkpoint, total } = result;
  const band = getGad7Band(total);
  const change = baselineResult && compareGad7Scores(baselineResult.total, total);
  const caption =
    isLate || checkpoint === 'extra'
      ? `Taken ${formatGad7ResultDate(result)}`
      : CHECKPOINT_CAPTIONS[checkpoint];

  return (
    <FadeIn style={styles.content}>
      <View style={styles.titles}>
        <Typography variant="overline">{`${GAD7_CHECKPOINT_LABELS[checkpoint]} · ${caption}`}</Typography>
        <Heading>{TITLES[change?.direction ?? 'baseline']}</Heading>
      </View>
      <Card>
        <Gad7Gauge totalScore={total} />
        <Heading variant="section" align="center">{`${GAD7_BAND_LABELS[band]} anxiety`}</Heading>
        <Typography variant="secondary" align="center">
          {`A snapshot, not a diagnosis. ${ADVICE[getReferralReason(total, change) ?? 'none']}`}
        </Typography>
      </Card>
      {band === 'severe' && (
        <ListGroup>
          <ListRow
            icon="heart"
            tone="red"
            title="Get help now"
            subtitle="That’s a lot to carry. If it feels like too much, talk to someone today."
            onPress={() => navigation.navigate('Crisis')}
          />
        </ListGroup>
      )}
      {change && <Gad7ChangeCard baselineResult={baselineResult} result={result} change={change} />}
      {checkpoint === 'day7' && !isLate && (
        <Notice message="This check covers some of the same days as your first, so day 30 will tell you more." />
      )}
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap }, titles: { gap: 6 } });
