import { processColor, StyleSheet } from 'react-native';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'RNCSlider'];
const SPOKEN_PROP_NAMES = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

/** Every background of the light palette is above this in all channels; no accent color is. */
const MIN_LIGHT_CHANNEL_VALUE = 200;

function isString(child) {
  return typeof child === 'string';
}

function listChildren(node) {
  return node.children ?? [];
}

/** `node` is from `screen.toJSON()`. */
function listNodes(node, isIncluded = _node => true) {
  if (isString(node) || !isIncluded(node)) {
    return [];
  }
  return [node, ...listChildren(node).flatMap(child => listNodes(child, isIncluded))];
}

function listAccessibleNodes(node) {
  return listNodes(node, ({ props }) => !props['aria-hidden']);
}

function getOwnText(node) {
  return listChildren(node).filter(isString).join('');
}

function getLabel(node) {
  const { 'aria-label': ariaLabel, accessibilityLabel } = node.props;
  return ariaLabel ?? accessibilityLabel ?? getOwnText(node);
}

function getAccessibleName(node) {
  return listAccessibleNodes(node).map(getLabel).join('').trim();
}

function describeNode(node) {
  return `${node.type} "${getAccessibleName(node).slice(0, 60)}"`;
}

function isPressable({ props }) {
  return props.accessible !== false && (props.onClick || props.onResponderRelease);
}

function isInput(node) {
  return INPUT_TYPES.includes(node.type);
}

function hasLightBackground({ props }) {
  const argb = processColor(StyleSheet.flatten(props.style)?.backgroundColor) ?? 0;
  const channels = new Uint8Array(Uint32Array.of(argb).buffer);
  return channels.every(value => value > MIN_LIGHT_CHANNEL_VALUE);
}

/** Returns everything that is shown, or spoken by a screen reader. */
export function listTexts(tree) {
  return listNodes(tree)
    .flatMap(node => [getOwnText(node), ...SPOKEN_PROP_NAMES.map(name => node.props[name])])
    .filter(Boolean);
}

export function listLightViews(tree) {
  return listNodes(tree).filter(hasLightBackground).map(describeNode);
}

/** An input has the role of its native type. */
export function listControlsWithoutRole(tree) {
  return listAccessibleNodes(tree)
    .filter(node => isPressable(node) && !isInput(node))
    .filter(({ props }) => !props.role && !props.accessibilityRole)
    .map(describeNode);
}

export function listControlsWithoutLabel(tree) {
  return listAccessibleNodes(tree)
    .filter(node => (isPressable(node) || isInput(node)) && !getAccessibleName(node))
    .map(describeNode);
}

export function listStringsOutsideText(tree) {
  return listNodes(tree)
    .filter(node => node.type !== 'Text')
    .map(getOwnText)
    .filter(Boolean);
}
