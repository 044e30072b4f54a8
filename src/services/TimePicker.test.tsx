import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DeviceTimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(onChange = jest.fn()) {
  render(<DeviceTimePicker time="06:30" onChange={onChange} />);
  return jest.mocked(DateTimePicker).mock.lastCall![0];
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T13:11') }));
afterEach(() => jest.useRealTimers());

test("the native picker gets the time on today's date", () => {
  expect(renderPicker().value).toEqual(new Date('2027-01-08T06:30'));
});

test('a picked instant is reported as HH:mm', () => {
  const onChange = jest.fn();
  const date = new Date('2027-01-08T19:05');

  renderPicker(onChange).onValueChange!(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onChange).toHaveBeenCalledWith('19:05');
});
