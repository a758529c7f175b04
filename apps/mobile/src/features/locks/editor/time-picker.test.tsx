import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import {
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Presentation } from '../../../shell/presentation';
import { TimePicker } from './time-picker';

jest.mock('@expo/ui/community/datetime-picker', () => ({
  DateTimePicker: () => null,
}));

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

async function openPicker(time: string, onChange = jest.fn()) {
  await renderAsync(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <Presentation uiLanguage="en" appearance="light">
        <TimePicker label="Starts" time={time} onChange={onChange} />
      </Presentation>
    </SafeAreaInsetsContext>
  );
  fireEvent.press(screen.getByRole('button', { name: /Starts/ }));
  return waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
}

it('opens the native picker at the given local time', async () => {
  const picker = await openPicker('22:30');
  const value: Date = picker.props.value;
  expect([value.getHours(), value.getMinutes()]).toEqual([22, 30]);
});

it('reports the picked local time as HH:mm', async () => {
  const onChange = jest.fn();
  const picker = await openPicker('22:30', onChange);
  fireEvent(picker, 'valueChange', {}, new Date(2024, 0, 1, 6, 5));
  expect(onChange).toHaveBeenCalledWith('06:05');
});
