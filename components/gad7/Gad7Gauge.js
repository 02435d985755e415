import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useViewport } from '../../contexts/ViewportContext.js';
import { GAD7_BANDS, MAXIMUM_GAD7_SCORE } from '../../domain/gad7.js';
import { GAD7_BAND_COLORS, MAXIMUM_FONT_SCALES, Typography, useColors } from '../ui/index.js';

const VIEW_BOX = { width: 296, height: 164 };
const CENTER = VIEW_BOX.width / 2;
const RADIUS = 131;

function getScorePoint(score) {
  const angle = (Math.PI * score) / MAXIMUM_GAD7_SCORE;
  return { x: CENTER - RADIUS * Math.cos(angle), y: CENTER - RADIUS * Math.sin(angle) };
}

function getArcPath(startScore, endScore) {
  const start = getScorePoint(startScore);
  const end = getScorePoint(endScore);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function Gad7Gauge({ totalScore }) {
  const colors = useColors();
  const scale = useViewport().isCompact ? 0.72 : 1;
  const marker = getScorePoint(totalScore);

  return (
    <View
      accessible
      role="img"
      aria-label={`Score: ${totalScore} out of ${MAXIMUM_GAD7_SCORE}`}
      style={[styles.gauge, { maxWidth: VIEW_BOX.width * scale }]}
    >
      <Svg
        width="100%"
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {GAD7_BANDS.map(({ band, minimumScore, maximumScore }) => (
          <Path
            key={band}
            d={getArcPath(minimumScore, maximumScore)}
            fill="none"
            stroke={GAD7_BAND_COLORS[band]}
            strokeWidth={16}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={13}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={5}
        />
      </Svg>
      <View style={styles.readout}>
        <Typography
          variant="display"
          maxFontSizeMultiplier={1}
          style={{ fontSize: 68 * scale, lineHeight: 76 * scale }}
        >
          {totalScore}
        </Typography>
        <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {`out of ${MAXIMUM_GAD7_SCORE}`}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', alignSelf: 'center', marginBottom: 8 },
  readout: { position: 'absolute', left: 0, right: 0, bottom: 2, alignItems: 'center' },
});
