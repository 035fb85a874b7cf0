const strings = {
  title: 'Phones',
  subtitle: 'One row for each sign-in. To sign a lost phone out, open its user.',
  empty: 'No phone has signed in yet',
  emptyHint: 'Add a salesman, and let him sign in on his phone.',
  prefix: 'Its numbers start with',
  lastContact: 'Last contact',
  backlog: 'Waiting on the phone',
  none: 'Nothing at last contact',
  silent: 'Silent for over a day',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    phones: typeof strings;
  }
}
