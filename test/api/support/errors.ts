import { ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';

/** Expects the error `code` with its HTTP status. */
export function expectError(response, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({
    status: ERROR_STATUS_BY_CODE[code],
    code,
  });
}

export function expectInvalidField(response, fieldPath) {
  expectError(response, 'invalid_input');
  expect(Object.keys(response.body.error.fields)).toContain(fieldPath);
}
