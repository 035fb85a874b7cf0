export default {
  title: 'Expenses',
  add: 'Add expense',
  category: 'Category',
  usual: {
    fuel: 'Fuel',
    food: 'Food',
    parking: 'Parking',
    repair: 'Repair',
  },
  saved: 'Expense saved',
  empty: {
    title: 'No expenses on these days',
    message: 'Add fuel, food or parking as you pay for it.',
  },
} as const;
