import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FormDate } from '../src/components/forms/FormDate';
import { FormTime } from '../src/components/forms/FormTime';
import '../src/i18n/deferredText';

function Pickers() {
  const { control } = useForm({ defaultValues: { day: '', clock: '' } });
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <FormDate control={control} name="day" label="Date" marked={{ startDate: '2027-02-12', endDate: '2027-02-14' }} />
      <FormTime control={control} name="clock" label="Ends" suggested="23:00" />
    </SafeAreaInsetsContext>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test("an empty date opens the phone's calendar at the wedding's month", async () => {
  render(<Pickers />);
  press('Date: Pick a date');
  // The calendar draws its months once it has been measured.
  const layout = { nativeEvent: { layout: { width: 358, height: 420 } } };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && 'onLayout' in props))
    fireEvent(view, 'layout', { ...layout, persist: () => undefined });
  fireEvent.press(await screen.findByTestId('react-native-paper-dates-day-2027-1-13'));
  expect(await screen.findByText('Sat 13 Feb 2027')).toBeTruthy();
});

test("the dial's time carries over to typing, where 12 AM is midnight", async () => {
  render(<Pickers />);
  press('Ends: Pick a time');
  press('AM');
  press('Type it');
  expect(screen.getByLabelText('Hour').props).toMatchObject({ value: '11' });
  fireEvent.changeText(screen.getByLabelText('Hour'), '12');
  press('Done');
  expect(await screen.findByText('12:00 am')).toBeTruthy();
});
