import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from './phone';

export async function pick(label, instant) {
  await press(label);
  if (Platform.OS === 'android') {
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, instant));
  }
  await fireEvent(screen.getByTestId('picker'), 'valueChange', {}, instant);
  await press(label);
}
