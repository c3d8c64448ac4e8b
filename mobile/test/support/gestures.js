// What a person does and sees, by role and accessible name. Covered screens are out of reach.
import AndroidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import AndroidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

const CONTROL = /^(button|tab|radio|checkbox)$/;

const wordsOnScreen = () =>
  screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((part) => typeof part === 'string').join(''));

// Not findBy, whose failure prints the whole tree.
const found = (what, query) =>
  waitFor(
    () => {
      const element = query().at(-1);
      if (!element) throw new Error(what);
      return element;
    },
    {
      onTimeout: () => new Error(`No ${what} among: ${wordsOnScreen().join(' | ')}`),
    },
  );

export const see = (text) => found(`text ${text}`, () => screen.queryAllByText(text));

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const control = (name) =>
  found(`control ${name}`, () => screen.queryAllByRole(CONTROL, { name, disabled: false }));

// It must not return the handler's promise, which may last until a sheet has closed.
export async function press(name) {
  fireEvent.press(await control(name));
}

export const field = (label) =>
  found(`field ${label}`, () =>
    screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput'),
  );

export const enter = async (label, text) => fireEvent.changeText(await field(label), text);

/** An event from the phone itself. */
export const emit = (name, event) => act(async () => DeviceEventEmitter.emit(name, event));

/** Android's back button. Resolves with whether it left the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear();
  await emit('hardwareBackPress');
  return exit.mock.calls.length > 0;
}

/** As the native pickers do: changes a part of the opening moment, on the clock of their zone. */
function turned(moment, zone, wanted) {
  const [first, second, third] = wanted.split(/\D/).map(Number);
  const set = zone === 'UTC' ? 'setUTC' : 'set';
  const date = new Date(moment);
  return third
    ? date[`${set}FullYear`](first, second - 1, third)
    : date[`${set}Hours`](first, second);
}

/** Opens the picker `name` and picks "YYYY-MM-DD" or "HH:mm"; null cancels. */
export async function pick(name, wanted) {
  if (Platform.OS === 'android') {
    const answered = new Promise((resolve) => {
      const answer =
        (action) =>
        async ({ value, timeZoneName }) => {
          resolve();
          return wanted
            ? { action, timestamp: turned(value, timeZoneName, wanted) }
            : { action: 'dismissedAction' };
        };
      AndroidDateDialog.open.mockImplementation(answer('dateSetAction'));
      AndroidTimeDialog.open.mockImplementation(answer('timeSetAction'));
    });
    await press(name);
    await act(() => answered);
    return;
  }
  await press(name);
  const wheels = await found('picker', () => screen.UNSAFE_queryAllByType('RNDateTimePicker'));
  const { date, timeZoneName, onChange } = wheels.props;
  if (wanted)
    act(() => onChange({ nativeEvent: { timestamp: turned(date, timeZoneName, wanted) } }));
  await press(wanted ? 'Confirm' : 'Cancel');
  await seeNo('Confirm');
}
