import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '../../../components/ui/TextField.js';
import { ColorSchemeContext } from '../../../contexts/ColorSchemeContext.js';
import { ViewportProvider } from '../../../contexts/ViewportContext.js';

test('the error of a text field is announced', () => {
  render(
    <ColorSchemeContext value="light">
      <ViewportProvider>
        <TextField label="Name" value="" error="Enter a name." />
      </ViewportProvider>
    </ColorSchemeContext>,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
