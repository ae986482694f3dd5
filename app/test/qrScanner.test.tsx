import { useIsFocused } from '@react-navigation/native';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { QrScanner } from '../src/components/weddingDay/QrScanner';
import { useScanOnce } from '../src/hooks/useScanOnce';
import '../src/i18n/deferredText';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  useCameraPermissions: jest.fn(),
}));

describe('sightings', () => {
  const settle = () => jest.advanceTimersByTimeAsync(300);
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a QR that stays in view is passed on once, and again after it has been away', async () => {
    const handle = jest.fn();
    const { onSighting } = renderHook(() => useScanOnce(handle)).result.current;
    for (let frame = 0; frame < 5; frame++) onSighting('asha');
    for (let frame = 0; frame < 30; frame++) await settle().then(() => onSighting('asha'));
    expect(handle).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(3000);
    onSighting('asha');
    expect(handle).toHaveBeenCalledTimes(2);
  });

  test('the next QR waits for a refused one, and is then passed on', async () => {
    const handle = jest.fn().mockRejectedValueOnce(new Error('refused'));
    const { onSighting } = renderHook(() => useScanOnce(handle)).result.current;
    onSighting('foreign');
    onSighting('asha');
    expect(handle.mock.calls).toEqual([['foreign']]);
    await settle();
    onSighting('asha');
    expect(handle.mock.calls).toEqual([['foreign'], ['asha']]);
  });
});

describe('the camera', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const readPermission = jest.fn(() => Promise.resolve());
  const scanner = () => (
    <QueryClientProvider client={client}>
      <QrScanner onSighting={jest.fn()} />
    </QueryClientProvider>
  );
  function renderWith(status: 'granted' | 'denied') {
    const permission = { status, granted: status === 'granted' };
    jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), readPermission] as never);
    render(scanner());
  }

  test("when refused, links to the phone's settings and looks again on return", () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderWith('denied');
    fireEvent.press(screen.getByText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
    readPermission.mockClear();
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    expect(readPermission).toHaveBeenCalledTimes(1);
  });

  test('stops when its screen is no longer in front', async () => {
    renderWith('granted');
    await screen.findByLabelText('Camera view', {}, { timeout: 20_000 });
    jest.mocked(useIsFocused).mockReturnValue(false);
    screen.rerender(scanner());
    expect(screen.queryByLabelText('Camera view')).toBeNull();
  });
});
