export const TEST_LOGINS = {
  owner: { email: 'alex@example.com', displayName: 'Alex' },
  member: { email: 'priya@example.com', displayName: 'Priya' },
};
