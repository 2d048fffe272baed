import { screen } from '@testing-library/react-native';

const PERCEIVABLE_PROPS = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'style',
  'source',
  'gradient',
];

function describeNode(node) {
  if (typeof node === 'string') return node;
  const props = PERCEIVABLE_PROPS.map(name => node.props[name]).filter(value => value !== undefined);
  return [node.type, ...props, ...(node.children ?? []).map(describeNode)];
}

/** Serialises what a user can see or hear (text, labels, styles, images), for comparing two renders. */
export function getScreenContent(): string {
  return JSON.stringify([screen.toJSON()].flat().map(describeNode), null, 1);
}
