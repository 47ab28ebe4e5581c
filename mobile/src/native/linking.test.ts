import { Linking } from 'react-native';

import { links } from './linking';

test('returns null when no link started the app', async () => {
  Linking.getInitialURL.mockResolvedValue(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});

test('reports the URL of a link event', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'nabura://invite/ABCD2345' });

  expect(listener).toHaveBeenCalledWith('nabura://invite/ABCD2345');
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
