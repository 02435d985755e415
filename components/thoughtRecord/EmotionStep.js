import CONTENT from '../../content/thoughtRecord.json' with { type: 'json' };
import { MAXIMUM_EMOTION_LENGTH } from '../../domain/thoughtRecord.js';
import { Chip, ChipGroup, MAXIMUM_FONT_SCALES, TextField, Typography } from '../ui/index.js';
import { ExampleDisclosure } from './ExampleDisclosure.js';
import { IntensitySlider } from './IntensitySlider.js';

export function EmotionStep({ form }) {
  const { emotion, isEmotionTyped, intensityBefore } = form.values;
  // isEmotionTyped keeps typed text that equals a preset, such as the start of "Fearful".
  const isPresetSelected = !isEmotionTyped && CONTENT.emotions.includes(emotion);
  return (
    <>
      <ChipGroup role="radiogroup" aria-label="Emotion">
        {CONTENT.emotions.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={isPresetSelected && preset === emotion}
            onPress={() => form.updateValues({ emotion: preset, isEmotionTyped: false })}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Your own word"
        isLabelHidden
        placeholder="Your own word"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        value={isPresetSelected ? '' : emotion}
        error={form.errors.emotion}
        characterLimit={MAXIMUM_EMOTION_LENGTH}
        returnKeyType="done"
        onChangeText={(text) => form.updateValues({ emotion: text, isEmotionTyped: true })}
      />
      <IntensitySlider
        label="Strength of the feeling"
        value={intensityBefore}
        trailing={<Typography variant="bodyStrong">How strong was it?</Typography>}
        onChange={(value) => form.updateValues({ intensityBefore: value })}
      />
      <ExampleDisclosure example={CONTENT.emotionExample} />
    </>
  );
}
