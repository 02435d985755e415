import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_FONT_SCALES, OptionCard, SelectionMark, Typography } from '../ui/index.js';
import { PLAN_NAMES, formatBilledPrice, formatPlanSummary } from './planLabels.js';

export function PlanOption({ product, isSelected, ...optionProps }) {
  const { isNarrow } = useViewport();
  const name = PLAN_NAMES[product.id];
  const summary = formatPlanSummary(product);
  return (
    <OptionCard
      label={`${name}, ${formatBilledPrice(product)}. ${summary}`}
      isSelected={isSelected}
      {...optionProps}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.text}>
        {/* The scale limits equal the price's, so the billed amount stays the most prominent. */}
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.heading}>
          {name}
        </Typography>
        <Typography
          variant={isNarrow ? 'caption' : 'secondary'}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.heading}
        >
          {summary}
        </Typography>
      </View>
      <Typography variant="cardTitle" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.heading}>
        {product.price}
      </Typography>
    </OptionCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
