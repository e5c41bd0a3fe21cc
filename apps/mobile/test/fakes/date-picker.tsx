import { View } from 'react-native';

// Like the real pickers, these report an instant, and iOS only when the value is changed.
export default (props) => <View testID="picker" {...props} />;
export const DateTimePickerAndroid = { open: jest.fn() };
