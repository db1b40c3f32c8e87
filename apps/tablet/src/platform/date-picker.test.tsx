import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from './date-picker';

test('a day that is picked on iOS is reported as YYYY-MM-DD on Done', () => {
  const onChange = jest.fn();
  render(<DatePicker label="Calendar" value="2027-02-18" onChange={onChange} />);

  fireEvent.press(screen.getByLabelText('Calendar'));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date('2027-03-01T00:00:00Z'));
  fireEvent.press(screen.getByLabelText('סיום'));

  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});
