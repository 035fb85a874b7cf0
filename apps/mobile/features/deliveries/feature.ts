import { type Feature, worksInField } from '../../app';
import { DeliveriesScreen } from './deliveries-screen';
import { DeliveryScreen } from './delivery-screen';

export const deliveries: Feature = {
  tabs: {
    Deliveries: {
      icon: 'delivery',
      component: DeliveriesScreen,
      shownTo: (user, company) => worksInField(user) && company.deliverLater,
    },
  },
  screens: { Delivery: DeliveryScreen },
};
