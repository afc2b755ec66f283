/** Messages that the interpreter understands in any household, so they are never translated. */
export const EXAMPLE_MESSAGES = [
  'Add dentist Tuesday at 3pm',
  'Add milk and eggs to shopping',
  'What’s on tomorrow?',
  'Am I free Saturday morning?',
];
