import { act, render, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/app/app';
import { start } from '../src/app/start';
import { SERVER_URL } from './server';
import { createFakeServices } from './services';
import { storedItems } from './stored-state';

export * from './server';

/** Lets that much time pass, with all that it sets off. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

function fakeLinks(link) {
  const listeners = new Set();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ? SERVER_URL + link : null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (path) =>
    act(async () => {
      for (const listener of listeners) listener({ url: SERVER_URL + path });
    });
}

/** Starts the app on a device as it stands. */
export async function mount(services, link?) {
  const followLink = fakeLinks(link);
  const starting = start(services);
  const { store } = await starting;
  const { unmount } = render(<App starting={starting} />);
  await pass();
  await pass();
  return {
    services,
    store,
    followLink,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    setOnline: (isOnline) => act(async () => services.presence.setOnline(isOnline)),
    /** Leaves the app, and comes back that much later. */
    async comeBack(afterMs = 0) {
      await act(async () => services.presence.setInFront(false));
      jest.setSystemTime(Date.now() + afterMs);
      await act(async () => services.presence.setInFront(true));
    },
    /** Ends the app, and starts it again on the same device. */
    restart() {
      unmount();
      return mount(services);
    },
  };
}

/** Mounts the whole app on a fake device. The other options are those of `storedItems`. */
export async function openApp({ link, services: replaced, ...state } = {}) {
  const services = { ...createFakeServices(), ...replaced };
  for (const [key, text] of storedItems(state)) await services.storage.setItem(key, text);
  return mount(services, link);
}
