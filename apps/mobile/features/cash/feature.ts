import { type Feature, worksInField } from '../../app';
import { CashScreen } from './cash-screen';
import { CloseDayScreen } from './close-day-screen';
import { ExpensesScreen } from './expenses-screen';

export const cash: Feature = {
  tabs: { Cash: { icon: 'wallet', component: CashScreen, shownTo: worksInField } },
  screens: { Expenses: ExpensesScreen, CloseDay: CloseDayScreen },
};
