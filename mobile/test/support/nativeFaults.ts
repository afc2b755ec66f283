import { screen } from '@testing-library/react-native';

/** Unlike `View`, these pass their props straight to the platform, which ignores `aria-label`. */
const NATIVE_CONTROL_TYPES = ['RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isControl({ type, props }): boolean {
  return type === 'TextInput' || NATIVE_CONTROL_TYPES.includes(type) || props.onClick !== undefined;
}

function findFaults(node, ancestors): string[] {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`"${node}" is outside a Text`];
  }
  const faults = (node.children ?? []).flatMap((child) => findFaults(child, [...ancestors, node]));
  if (NATIVE_CONTROL_TYPES.includes(node.type) && !node.props.accessibilityLabel) {
    faults.push(`${node.type} has no accessibilityLabel`);
  }
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    faults.push(`${node.props['aria-label'] ?? node.type} is hidden inside an accessible ancestor`);
  }
  return faults;
}

/** Lists what a browser accepts in the rendered tree, and a phone or its screen reader does not. */
export function listNativeFaults(): string[] {
  return [screen.toJSON()].flat().flatMap((root) => findFaults(root, []));
}
