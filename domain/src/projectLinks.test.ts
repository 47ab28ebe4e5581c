import fc from 'fast-check';

import { formatInviteCode, INVITE_CODE_ALPHABET } from './invites';
import { buildInviteUrl, buildProjectUrl, parseLinkTarget } from './projectLinks';

const PUBLIC_URL = 'https://nabura.example';

const inviteCodes = fc.string({
  unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
  minLength: 8,
  maxLength: 8,
});

test.each([
  ['in lower case', code => ` ${code.toLowerCase()}\n`],
  ['as displayed', formatInviteCode],
  ['with a dash', code => formatInviteCode(code).replace(' ', '–')],
  ['in an app link', code => `nabura://invite/${code}`],
  ['in a pasted message', code => `Join us: ${buildInviteUrl(PUBLIC_URL, code)}?from=mail.`],
])('reads an invite code %s', (_title, formatText) => {
  fc.assert(
    fc.property(inviteCodes, code => {
      expect(parseLinkTarget(formatText(code))).toEqual({ type: 'invite', code });
    }),
  );
});

test('reads a permanent link', () => {
  fc.assert(
    fc.property(fc.uuid({ version: 4 }), projectId => {
      const url = buildProjectUrl(PUBLIC_URL, projectId);

      expect(parseLinkTarget(url)).toEqual({ type: 'project', projectId });
    }),
  );
});

test.each(['', 'ABCD234', 'ABCD23456', 'https://example.org/menu', `${PUBLIC_URL}/project/12`])(
  'returns null for %j',
  text => {
    expect(parseLinkTarget(text)).toBeNull();
  },
);
