import { act, render, screen } from '@testing-library/react-native';

import { AuthenticatedImage } from './AuthenticatedImage';

const URI = 'https://example.org/media/1';

function Photo(props) {
  return <AuthenticatedImage uri={URI} resizeMode="cover" accessibilityLabel="Photo" {...props} />;
}

const getSource = () => screen.getByLabelText('Photo').props.source;
const getAuthorization = () => getSource()[0].headers?.Authorization;
const failRequest = () => act(() => screen.getByLabelText('Photo').props.onError());

test('passes the source as an array, the only form whose headers Android sends', () => {
  render(<Photo accessToken="first" />);

  expect(getSource()).toEqual([{ uri: URI, headers: { Authorization: 'Bearer first' } }]);
});

test('accepts a cached copy without revalidation while offline', () => {
  render(<Photo accessToken="first" isOffline />);

  expect(getSource()[0].cache).toBe('force-cache');
});

test('sends no header for a local photo', () => {
  render(<Photo uri="file:///photos/1.jpg" />);

  expect(getAuthorization()).toBeUndefined();
});

test('does not reload when only the token changes', () => {
  render(<Photo accessToken="first" />);

  screen.rerender(<Photo accessToken="second" />);

  expect(getAuthorization()).toBe('Bearer first');
});

test('uses the current token when a recycled row shows another photo', () => {
  render(<Photo accessToken="first" />);

  screen.rerender(<Photo accessToken="second" uri="https://example.org/media/2" />);

  expect(getAuthorization()).toBe('Bearer second');
});

test('retries a failed request when a new token arrives', () => {
  render(<Photo accessToken="expired" />);
  failRequest();

  screen.rerender(<Photo accessToken="refreshed" />);

  expect(getAuthorization()).toBe('Bearer refreshed');
});

test('reports an error only when the current token has failed too', () => {
  const onError = jest.fn();
  render(<Photo accessToken="expired" />);
  screen.rerender(<Photo accessToken="refreshed" onError={onError} />);

  failRequest();
  expect(onError).not.toHaveBeenCalled();

  failRequest();
  expect(onError).toHaveBeenCalledTimes(1);
});
