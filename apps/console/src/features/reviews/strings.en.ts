const strings = {
  title: 'Review',
  openTab: 'Waiting',
  settledTab: 'Settled',
  empty: 'Nothing to review',
  emptyHint: 'Work from the field that is unusual, or that could not be applied, appears here.',
  why: 'Why it is here',
  held: 'Held: not in the books',
  flagged: 'Flagged: in the books',
  adjustment: 'Field adjustment',
  approve: 'Approve',
  approveTitle: 'Let this through?',
  approveHint: 'It goes into the books, and the phone is told.',
  correct: 'Correct',
  correctTitle: 'Correct and apply',
  correctHint: 'Choose what it should have named. Work that waits for it is applied too.',
  reject: 'Reject',
  rejectTitle: 'Reject this?',
  rejectHint: 'It stays out of the books. The user reads your reason on his phone.',
  dismiss: 'Dismiss',
  reverse: 'Reverse',
  reverseTitle: 'Reverse this adjustment?',
  reverseHint: 'A second entry puts the shop’s balance back.',
  done: 'Done',
  priceGroup: 'Price group',
  approved: 'Approved',
  rejected: 'Rejected',
  dismissed: 'Dismissed',
  released: 'Applied',
  outcome: 'Outcome',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    reviews: typeof strings;
  }
}
