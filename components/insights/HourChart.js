import { StyleSheet, View } from 'react-native';
import { HOURS_BY_DAY_PART, MINIMUM_GROUP_SIZE } from '../../domain/advancedInsights.js';
import { formatCount, formatTimeOfDay } from '../../utils/formatting.js';
import { MAXIMUM_FONT_SCALES, TEXT_STYLES, Typography, useStyles } from '../ui/index.js';

const AXIS_HOURS = [0, 6, 12, 18];
const EMPTY_BAR_HEIGHT = 3;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;

const formatHour = (hour) => formatTimeOfDay({ hour }, 'hour');

function describeChart(countsByHour) {
  const descriptions = countsByHour.flatMap((count, hour) =>
    count > 0 ? [`${formatCount(count, 'session')} at ${formatHour(hour)}`] : [],
  );
  return `SOS by hour: ${descriptions.join(', ') || 'no sessions'}`;
}

export function HourChart({ countsByHour, peakDayPart, height }) {
  const styles = useStyles(createStyles);
  const axisMaximum = Math.max(MINIMUM_GROUP_SIZE, ...countsByHour);

  function getBarStyle(count, hour) {
    if (count === 0) {
      return styles.emptyBar;
    }
    const isMuted = peakDayPart !== null && !HOURS_BY_DAY_PART[peakDayPart].includes(hour);
    return [isMuted && styles.mutedBar, { height: (height * count) / axisMaximum }];
  }

  return (
    <View accessible role="img" aria-label={describeChart(countsByHour)} style={styles.chart}>
      <View style={[styles.countAxis, { height: height + LABEL_HEIGHT }]}>
        <AxisLabel text={String(axisMaximum)} />
        <AxisLabel text="0" />
      </View>
      <View style={styles.flexible}>
        <View style={[styles.bars, { height }]}>
          {countsByHour.map((count, hour) => (
            <View key={hour} style={[styles.bar, getBarStyle(count, hour)]} />
          ))}
        </View>
        <View style={styles.hourAxis}>
          {AXIS_HOURS.map((hour) => (
            <AxisLabel key={hour} text={formatHour(hour)} style={styles.flexible} />
          ))}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text, style }) {
  return (
    <Typography variant="caption" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed} style={style}>
      {text}
    </Typography>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', gap: 8 },
    flexible: { flex: 1 },
    countAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
    bars: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 3,
      marginTop: LABEL_HEIGHT / 2,
      borderTopWidth: 1,
      borderColor: colors.outline,
    },
    bar: { flex: 1, minHeight: EMPTY_BAR_HEIGHT, borderRadius: 4, backgroundColor: colors.purple },
    mutedBar: { opacity: 0.6 },
    emptyBar: { backgroundColor: colors.surfaceVariant },
    hourAxis: { flexDirection: 'row', marginTop: 6 },
  });
