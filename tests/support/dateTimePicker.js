import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, runAction } from './app.js';

/** Opens the DateTimeField named `label`, and selects `date` in the picker of the platform. */
export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  const { onValueChange } =
    Platform.OS === 'ios'
      ? screen.getByLabelText(label).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await runAction(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}
