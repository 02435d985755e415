import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { ProgressBar, TextField, Typography } from '../../../components/ui/index.js';
import { ViewportProvider } from '../../../contexts/ViewportContext.js';

const renderPrimitive = (element) => render(element, { wrapper: ViewportProvider });

test('the error of a text field is announced', () => {
  renderPrimitive(<TextField label="Name" value="" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test.each(['cardTitle', 'section', 'title', 'display'])(
  'at the maximum font scale, %s is at least as large as body text',
  (variant) => {
    renderPrimitive(<Typography variant={variant}>Text</Typography>);

    const { style, maxFontSizeMultiplier } = screen.getByText('Text').props;
    expect(StyleSheet.flatten(style).fontSize * maxFontSizeMultiplier).toBeGreaterThanOrEqual(32);
  },
);

test('a progress bar rounds its accessibility values', () => {
  renderPrimitive(<ProgressBar label="Narration" value={1.4} maximum={60.6} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 61 });
});
