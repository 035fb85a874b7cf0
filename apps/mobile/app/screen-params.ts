import type { Day, Id } from '@fob/domain';
import type { PhoneContact } from '../platform/contacts';

/** The tabs, which take no parameters. */
export type TabName = 'Routes' | 'Deliveries' | 'Cash' | 'Reports' | 'Settings';

/** Every screen that opens over the tabs, and what it is opened with. */
export type ScreenParams = {
  Home: { screen: TabName } | undefined;

  Route: { routeId: Id };
  Customer: { customerId: Id };
  CustomerForm: { routeId: Id } | { customerId: Id };
  /** `picked` contacts were chosen in the system's own picker, and start out ticked. */
  ImportContacts: { routeId: Id; contacts: PhoneContact[]; picked: boolean };
  Cart: {
    customerId: Id;
    /** A rejected order, whose goods fill the cart. */
    fromOrderId?: Id;
    amendOrderId?: Id;
    /** Fills the cart with the shop's last order. */
    repeat?: true;
  };
  Delivery: { orderId: Id };
  Return: { customerId: Id; invoiceId?: Id };

  Payment: { customerId: Id; invoiceId?: Id };
  Adjustment: { customerId: Id };
  Ledger: { customerId: Id; share?: true };
  Document: { kind: 'invoice' | 'order' | 'receipt'; id: Id; customerId: Id };
  Expenses: undefined;
  CloseDay: { day: Day };

  Queue: undefined;
};
