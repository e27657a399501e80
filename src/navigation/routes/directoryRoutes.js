import { ClientDetailScreen } from '../../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../../screens/clients/ClientFormScreen';
import { ClientsScreen } from '../../screens/clients/ClientsScreen';
import { EstimatesScreen } from '../../screens/estimates/EstimatesScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';

/** Screens by route name: Home, the estimate list and clients. */
export const directoryRoutes = {
  Home: HomeScreen,
  Estimates: EstimatesScreen,
  Clients: ClientsScreen,
  ClientDetail: ClientDetailScreen,
  ClientForm: ClientFormScreen,
};
