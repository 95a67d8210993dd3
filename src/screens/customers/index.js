import { listCustomers } from '../../api/customers';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerListScreen } from './CustomerListScreen';

export const customersModule = {
  drawerScreens: { Customers: CustomerListScreen },
  stackScreens: {
    CustomerList: CustomerListScreen,
    CustomerDetail: CustomerDetailScreen,
    CustomerForm: CustomerFormScreen,
  },
  listPrefetchRequests: () => [listCustomers()],
};
