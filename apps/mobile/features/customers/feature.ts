import type { Feature } from '../../app';
import { CustomerFormScreen } from './customer-form-screen';
import { CustomerScreen } from './customer-screen';
import { ImportContactsScreen } from './import-contacts-screen';

export const customers: Feature = {
  screens: {
    Customer: CustomerScreen,
    CustomerForm: CustomerFormScreen,
    ImportContacts: ImportContactsScreen,
  },
};
