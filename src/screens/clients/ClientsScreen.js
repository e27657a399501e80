import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { createSearch, getClientSearchText } from '../../domain/search';
import { selectClients } from '../../store/clients';
import { SearchableListScreen } from '../estimates/SearchableListScreen';

export function ClientsScreen({ navigation }) {
  const clients = useSelector(selectClients);
  const search = useMemo(
    () => createSearch(clients, getClientSearchText),
    [clients],
  );
  const openForm = () => navigation.navigate('ClientForm');

  const renderRow = useCallback(
    client => (
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={client.jobAddress ?? client.phone ?? client.email}
        numberOfLines={1}
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <SearchableListScreen
      title="Clients"
      searchPlaceholder="Search name, street or phone"
      search={search}
      renderRow={renderRow}
      createAction={
        clients.length > 0 && { label: 'New client', onPress: openForm }
      }
      emptyState={
        <EmptyState
          icon="account-plus-outline"
          title="No clients yet"
          message="A name and a phone or e-mail is all it takes."
          action={{ label: 'Add your first client', onPress: openForm }}
        />
      }
    />
  );
}
