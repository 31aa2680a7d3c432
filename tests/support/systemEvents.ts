import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

/** Calls every listener that was added to the Jest preset's mock of `AppState`. */
export async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => {
    for (const [eventType, listener] of calls) if (eventType === 'change') listener(status);
  });
}

export async function pressAndroidBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
