const strings = {
  save: 'Save',
  saved: 'Saved',
  cancel: 'Cancel',
  close: 'Close',
  remove: 'Remove',
  removed: 'Removed',
  removeTitle: 'Remove %{name}?',
  removeHint: 'It disappears from the office and from every phone.',
  retry: 'Try again',
  loading: 'Loading',
  search: 'Search',
  all: 'All',
  name: 'Name',
  status: 'Status',
  active: 'Active',
  inactive: 'Inactive',
  from: 'From',
  to: 'To',
  copy: 'Copy',
  copied: 'Copied',
  import: 'Import',
  exportCsv: 'Export CSV',
  exportXlsx: 'Export Excel',
  capped:
    'Only the first %{count} rows can be paged through. Search, filter or export to reach the rest.',
  noMatch: 'Nothing matches',
  noMatchHint: 'Try other words, or clear the filters.',
  clearFilters: 'Clear filters',
  owes: 'owes',
  inCredit: 'in credit',
  badQuantity: 'Enter a quantity such as 12 or 2.5',
  badPercent: 'Enter a percentage from 0 to 100',
  badCount: 'Enter a whole number',
  notNegative: 'Cannot be below zero',
  unreachable: 'The server cannot be reached. Check the connection and try again.',
  signedOut: 'Your session has ended. Sign in again in a new tab, then try again here.',
  signIn: 'Sign in',
  inactiveAccount: 'This account is inactive. Ask another admin to activate it.',
  adminsOnly: 'Only admins may use the office.',
  notFound: 'This record does not exist, or was removed.',
  alreadySent:
    'This form was already saved with other values, before the connection dropped. Reload the page to see them.',
  busy: 'The server is busy. Wait a moment and try again.',
  failed: 'The server could not do this: %{detail}',
  back: 'Back',
  removeRow: 'Remove row %{number}',
  edit: 'Edit',
  actions: 'Actions',
  noneYet: 'None yet',
  badAmount: 'Enter an amount such as 1250.50',
  tooLarge: 'Cannot be more than %{max}',
  tooManyDecimals: 'Use at most %{decimals} decimals',
  aboveZero: 'Must be more than zero',
  open: 'Open',
};

export default strings;

declare module '../i18n/catalog' {
  interface Catalog {
    kit: typeof strings;
  }
}
