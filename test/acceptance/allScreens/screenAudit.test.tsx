import { renderAsync } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';

import { palettes } from '../../../mobile/src/styles/palettes';
import { isFrenchText } from './frenchVocabulary';
import {
  listControlsWithoutLabel,
  listControlsWithoutRole,
  listLightViews,
  listStringsOutsideText,
} from './screenAudit';

async function renderTree(element) {
  return (await renderAsync(element)).toJSON();
}

test.each([
  ['an English string', 'Try again'],
  ['an English string with a value', '3 comments'],
  ['a translation key', 'actions.save'],
  ['an enum value', 'under_review'],
  ['an unfilled placeholder', 'Bloquer {{name}}'],
])('isFrenchText rejects %s', (_description, text) => {
  expect(isFrenchText(text)).toBe(false);
});

test('listLightViews finds every background of the light palette', async () => {
  const { colors, tones } = palettes.light;
  const backgrounds = [
    colors.background,
    colors.surface,
    ...Object.values(tones).map(tone => tone.background),
  ];

  const tree = await renderTree(
    <View>
      {backgrounds.map((backgroundColor, index) => (
        <View key={index} style={{ backgroundColor }} />
      ))}
    </View>,
  );

  expect(listLightViews(tree)).toHaveLength(backgrounds.length);
});

test('listControlsWithoutRole finds a bare Pressable', async () => {
  const tree = await renderTree(<Pressable aria-label="Save" onPress={jest.fn()} />);

  expect(listControlsWithoutRole(tree)).toEqual(['View "Save"']);
});

test.each([
  ['a text input', <TextInput />],
  ['a switch', <Switch />],
  [
    'a button with only an icon',
    <Pressable role="button">
      <Text aria-hidden>+</Text>
    </Pressable>,
  ],
])('listControlsWithoutLabel finds %s', async (_description, element) => {
  expect(listControlsWithoutLabel(await renderTree(element))).toHaveLength(1);
});

test('listStringsOutsideText finds a count of 0 in a View', async () => {
  expect(listStringsOutsideText(await renderTree(<View>{0}</View>))).toEqual(['0']);
});
