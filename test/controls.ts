import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';

/** A native view with one of these props responds to the user. Pressable sets `onClick`. */
const HANDLER_PROPS = [
  'onClick',
  'onPress',
  'onLongPress',
  'onChange',
  'onChangeText',
  'onAccessibilityAction',
  'onAccessibilityTap',
];

function isControl({type, props}: ReactTestInstance) {
  return (
    typeof type === 'string' &&
    (type === 'TextInput' || HANDLER_PROPS.some(name => props[name]))
  );
}

/** Leaves out hidden text, such as the glyph of an icon. */
function getText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') {
    return node;
  }
  return node.props['aria-hidden'] ? '' : node.children.map(getText).join('');
}

function getRole({type, props}: ReactTestInstance) {
  return type === 'TextInput'
    ? 'textbox'
    : (props.role ?? props.accessibilityRole);
}

function getLabel(element: ReactTestInstance) {
  const {props} = element;
  // Without a label, a screen reader reads the text inside the control.
  return props['aria-label'] ?? props.accessibilityLabel ?? getText(element);
}

/** Describes each rendered control that a screen reader reaches and that lacks a role or a label. */
export function listUnlabeledControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter(element => !getRole(element) || !getLabel(element))
    .filter(element => !isHiddenFromAccessibility(element))
    .map(element => ({
      type: element.type,
      role: getRole(element),
      label: getLabel(element),
    }));
}

export function expectLabeledControls() {
  expect(listUnlabeledControls()).toEqual([]);
}
