const TEXT_HOST_TYPES = ['Text', 'TextInput'];

const invalidStrings = new Set<string>();

/** Fails the test if node has a string outside a Text. React Native refuses one, but the test renderer does not. */
export function recordInvalidStrings(node, parentType = 'the root') {
  if (typeof node === 'string') {
    invalidStrings.add(`"${node}" in ${parentType}`);
  } else if (Array.isArray(node)) {
    node.forEach(child => recordInvalidStrings(child, parentType));
  } else if (node && !TEXT_HOST_TYPES.includes(node.type)) {
    recordInvalidStrings(node.children, node.type);
  }
}

afterEach(() => {
  const strings = [...invalidStrings];
  invalidStrings.clear();
  expect(strings).toEqual([]);
});
