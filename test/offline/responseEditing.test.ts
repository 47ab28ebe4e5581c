import { isResponseEditable } from '../../mobile/src/store/responseDrafts';

test.each(['questionnaire_closed', 'payload_too_large', 'photo_missing'])(
  'a response that was refused with %s is editable',
  lastError => {
    expect(isResponseEditable({ status: 'failed', lastError })).toBe(true);
  },
);

test.each(['network_error', 'internal_error', 'rate_limited', 'unauthenticated', 'storage_failed'])(
  'a response that the server may hold after %s is not editable',
  lastError => {
    expect(isResponseEditable({ status: 'failed', lastError })).toBe(false);
  },
);

test('a pending response is not editable', () => {
  expect(isResponseEditable({ status: 'pending', lastError: 'photo_unavailable' })).toBe(false);
});
