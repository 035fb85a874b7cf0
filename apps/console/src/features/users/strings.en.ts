const strings = {
  title: 'Users',
  add: 'Add user',
  person: 'Person',
  email: 'Email',
  emailHint: 'Used to sign in. No mail is sent to it.',
  role: 'Role',
  roleHint:
    'Bookers and delivery staff use the phone, on their own routes. Only admins open the office.',
  booker: 'Order booker',
  delivery: 'Delivery',
  admin: 'Admin',
  language: 'Language',
  activeHint: 'An inactive user cannot sign in or sync. His phone keeps its unsent work.',
  password: 'Password',
  firstPasswordHint: 'Or leave it empty, and make a password link on the user’s page.',
  hasPassword: 'A password is set',
  noPassword: 'No password yet, so this user cannot sign in',
  setPassword: 'Set password',
  setPasswordHint: 'The user will have to sign in again on his other devices.',
  makeLink: 'Make a password link',
  link: 'Link to send',
  linkHint: 'It lets the user choose a password, once, until %{until}.',
  sessions: 'Signed in on',
  sessionsHint: 'Sign a lost phone out here.',
  noSessions: 'Not signed in anywhere.',
  sessionDates: 'Since %{since} · last used %{used}',
  phone: 'Phone',
  console: 'Office',
  token: 'Token',
  signOut: 'Sign out',
  revoke: 'Revoke',
  ended: 'Access ended',
  phoneEnd:
    'The phone stops syncing at once. Work that it has not sent stays on it until this user signs in there again.',
  consoleEnd: 'That browser will have to sign in again.',
  tokenEnd: 'Any program that uses this token loses its access at once.',
  tokens: 'Tokens',
  tokensHint: 'A token lets another program act with this user’s rights.',
  noTokens: 'No tokens.',
  addToken: 'Create token',
  tokenLabel: 'What it is for',
  newToken: 'New token',
  newTokenHint: 'Copy it now. It is not shown again.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    users: typeof strings;
  }
}
