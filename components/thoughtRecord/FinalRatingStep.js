import CONTENT from '../../content/thoughtRecord.json' with { type: 'json' };
import { useViewport } from '../../contexts/ViewportContext.js';
import { Badge, Typography } from '../ui/index.js';
import { ExampleDisclosure } from './ExampleDisclosure.js';
import { describeIntensityChange } from './intensityChange.js';
import { IntensitySlider } from './IntensitySlider.js';
import { ThoughtComparisonCard } from './ThoughtComparisonCard.js';
import { selectRecord } from './useThoughtRecordForm.js';

export function FinalRatingStep({ form }) {
  const { isCompact } = useViewport();
  const record = selectRecord(form.values);
  // On a small screen the slider comes first, so that it needs no scrolling.
  return (
    <>
      {!isCompact && <ThoughtComparisonCard record={record} />}
      <IntensitySlider
        label="Strength of the feeling now"
        value={record.intensityAfter}
        trailing={<Badge {...describeIntensityChange(record).badge} />}
        onChange={(value) => form.updateValues({ intensityAfter: value })}
      />
      {isCompact && <ThoughtComparisonCard record={record} />}
      <Typography variant="secondary">
        {`You started at ${record.intensityBefore}. Any answer is okay.`}
      </Typography>
      <ExampleDisclosure example={CONTENT.finalRatingExample} />
    </>
  );
}
