import {isHiddenFromAccessibility} from '@testing-library/react-native';
import type {LaunchedApp} from './launchApp';

type HostElement = LaunchedApp['root'];

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function isPressable({props}: HostElement) {
  return Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityTap);
}

/** Excludes hidden text, such as an icon's glyph. */
function getSpokenText(node: HostElement | string): string {
  if (typeof node === 'string') {
    return node;
  }
  return isHiddenFromAccessibility(node)
    ? ''
    : node.props['aria-label'] ??
        node.props.accessibilityLabel ??
        node.children.map(getSpokenText).join('');
}

/** A screen reader focuses an accessible element, and nothing inside it. */
function findAccessibleAncestor({parent}: HostElement): HostElement | null {
  return !parent || (typeof parent.type === 'string' && parent.props.accessible)
    ? parent
    : findAccessibleAncestor(parent);
}

function listControls(app: LaunchedApp) {
  return app.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      (isPressable(element) || element.type === 'TextInput') &&
      // An enclosing `AccessibleAction` replaces it for screen readers.
      !findAccessibleAncestor(element)?.props.onAccessibilityTap &&
      !isHiddenFromAccessibility(element),
  ).map(element => ({
    isInput: element.type === 'TextInput',
    isFocusable:
      element.props.accessible !== false && !findAccessibleAncestor(element),
    role: element.props.role ?? element.props.accessibilityRole,
    name: getSpokenText(element).trim(),
    isChecked: element.props.accessibilityState?.checked,
  }));
}

export function expectAccessibleControls(app: LaunchedApp) {
  const controls = listControls(app);
  expect(controls).not.toEqual([]);
  expect({
    withoutFocus: controls.filter(({isFocusable}) => !isFocusable),
    withoutName: controls.filter(({name}) => name === ''),
    withoutRole: controls.filter(
      ({isInput, role}) => !isInput && !CONTROL_ROLES.includes(role),
    ),
    withoutState: controls.filter(
      ({role, isChecked}) =>
        CHECKABLE_ROLES.includes(role) && isChecked === undefined,
    ),
  }).toEqual({
    withoutFocus: [],
    withoutName: [],
    withoutRole: [],
    withoutState: [],
  });
}
