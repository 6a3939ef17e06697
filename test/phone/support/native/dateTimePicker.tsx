import { jest } from '@jest/globals';
import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default function FakeDateTimePicker(props: object) {
  return <View testID="native-date-picker" {...props} />;
}
