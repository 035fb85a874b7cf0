const strings = {
  menu: 'Menu',
  today: 'Today',
  sales: 'Sales',
  money: 'Money',
  shops: 'Field',
  catalog: 'Catalog',
  setup: 'Office',
  signOut: 'Sign out',
  signInAgain: 'Sign in again',
  cannotOpen: 'The office could not be opened',
  notFound: 'There is no such page',
  notFoundHint: 'Choose a page from the menu.',
  broken: 'This page could not be shown',
  brokenHint: 'Nothing that was saved is lost. Check the connection and reload.',
  reload: 'Reload',
};

export default strings;

declare module '../i18n/catalog' {
  interface Catalog {
    shell: typeof strings;
  }
}
