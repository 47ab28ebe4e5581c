import licenses from '../../mobile/src/assets/licenses.json';
import { createTranslator } from '../../mobile/src/i18n/translations';
import { isFrenchText } from './allScreens/frenchVocabulary';
import {
  listControlsWithoutLabel,
  listControlsWithoutRole,
  listLightViews,
  listStringsOutsideText,
  listTexts,
} from './allScreens/screenAudit';
import { visitAllScreens } from './allScreens/visitAllScreens';

const VISIT_TIMEOUT_MS = 300_000;

const { t } = createTranslator('fr');

/** Package names and license texts are shown as their authors wrote them. */
const LICENSE_TEXTS = new Set([
  ...licenses.paragraphs,
  ...licenses.packages.flatMap(({ id, license }) => [id, license]),
]);

/** A scanner needs a light margin around the code. */
const QR_CODE_VIEW = `View "${t('invites:qrCode')}"`;

const ERROR_TITLES = ['crash.title', 'loadError.title', 'loadError.unavailableTitle'].map(key =>
  t(key),
);

let captures;

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  captures = await visitAllScreens();
}, VISIT_TIMEOUT_MS);

/** Returns the results of `listFindings` for every screen, each prefixed with its route name. */
function auditScreens(listFindings) {
  return captures.flatMap(({ routeName, tree }) =>
    listFindings(tree).map(finding => `${routeName}: ${finding}`),
  );
}

describe('check 12: in French and the dark theme', () => {
  test('every registered route is visited', () => {
    const visitedNames = new Set(captures.flatMap(capture => capture.focusedRouteNames));
    const registeredNames = new Set(captures.flatMap(capture => capture.registeredRouteNames));

    expect(visitedNames).toEqual(registeredNames);
  });

  test('no screen shows an error in place of its content', () => {
    const findings = auditScreens(tree =>
      listTexts(tree).filter(text => ERROR_TITLES.includes(text)),
    );

    expect(findings).toEqual([]);
  });

  test('every text and label is French', () => {
    const findings = auditScreens(tree =>
      listTexts(tree).filter(text => !LICENSE_TEXTS.has(text) && !isFrenchText(text)),
    );

    expect(findings).toEqual([]);
  });

  test('no view has a light background', () => {
    const findings = auditScreens(tree =>
      listLightViews(tree).filter(view => view !== QR_CODE_VIEW),
    );

    expect(findings).toEqual([]);
  });
});

describe('on every screen', () => {
  test('each control has a role', () => {
    expect(auditScreens(listControlsWithoutRole)).toEqual([]);
  });

  test('each control has a label', () => {
    expect(auditScreens(listControlsWithoutLabel)).toEqual([]);
  });

  test('no string lies outside a Text', () => {
    expect(auditScreens(listStringsOutsideText)).toEqual([]);
  });
});
