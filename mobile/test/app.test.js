import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

let mockUrl;
jest.mock('../src/services/device', () => ({
  device: {
    ...jest.requireActual('../src/services/device').device,
    baseUrl: mockUrl,
    adapter: 'http',
  },
}));
jest.mock('../src/config/env', () => ({}));

const PATIENCE = { timeout: 60_000 };

test('a push opens its task, a tick reaches the server, and the editor and inbox render', async () => {
  const server = fork(jest.requireActual('node:path').resolve('test/support/serve.js'));
  const [{ url, teamId, taskId, ...credentials }] = await once(server, 'message');
  mockUrl = url;
  const { default: App } = jest.requireActual('../App');
  const { session } = jest.requireActual('../src/services/session');
  const { pushChannel } = jest.requireMock('../src/notifications/pushChannel');
  try {
    await session.signIn(credentials);
    render(<App />);
    await screen.findByText('Clean grinder', {}, PATIENCE);
    fireEvent.press(screen.getByLabelText('Inbox'));
    await screen.findByText(/Notifications are off/, {}, PATIENCE);

    act(() => pushChannel.open({ teamId, taskId }));
    fireEvent.press(await screen.findByText('Brush', {}, PATIENCE));
    expect(await screen.findByText(/Mara ticked “Brush”/, {}, PATIENCE)).toBeTruthy();

    fireEvent.press(screen.getByLabelText('Edit'));
    expect(await screen.findByDisplayValue('Clean grinder', {}, PATIENCE)).toBeTruthy();
  } finally {
    screen.unmount?.();
    await session.getState().account?.close();
    server.kill();
  }
});
