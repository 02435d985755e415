import { StyleSheet, View } from 'react-native';
import { OptionCard, SelectionMark, Typography } from '../ui/index.js';
import { PLAN_NAMES, formatBilledPrice, formatPlanSummary } from './planLabels.js';

export function PlanOption({ product, isSelected, ...optionProps }) {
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
        <Typography variant="bodyStrong">{name}</Typography>
        <Typography variant="secondary">{summary}</Typography>
      </View>
      <Typography variant="cardTitle">{product.price}</Typography>
    </OptionCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
