import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { RowsCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/format';
import { createSearch, getClientSearchText } from '../../../domain/search';
import { selectClients } from '../../../store/clients';

const MAX_ROW_COUNT = 5;

/** Accepts the props of ListRow. */
export function ClientRow({ client, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={client.jobAddress ?? client.phone ?? client.email}
      numberOfLines={1}
      {...rowProps}
    />
  );
}

function sortByNewest(clients) {
  return [...clients].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/**
 * Offers the newest clients, a search for the others, and a new client.
 *
 * @param {{onPick: (clientId: string) => void, onCreate: (name: string) => void}} props
 */
export function ClientPicker({ onPick, onCreate }) {
  const clients = useSelector(selectClients);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const search = useMemo(
    () => createSearch(sortByNewest(clients), getClientSearchText),
    [clients],
  );
  const matches = useMemo(() => search(deferredQuery), [search, deferredQuery]);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const newName = matches.length === 0 ? query.trim() : '';

  return (
    <>
      {clients.length > MAX_ROW_COUNT && (
        <SearchField
          placeholder="Search clients"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowsCard>
        <ListRow
          icon="account-plus-outline"
          title="New client"
          titleColor="primary"
          subtitle={newName && `No match for “${newName}”`}
          numberOfLines={1}
          onPress={() => onCreate(newName)}
        />
        {matches.slice(0, MAX_ROW_COUNT).map(client => (
          <ClientRow
            key={client.id}
            client={client}
            onPress={() => onPick(client.id)}
          />
        ))}
      </RowsCard>
      {hiddenCount > 0 && (
        <Text variant="caption" align="center">
          Search to find {formatCount(hiddenCount, 'more client')}.
        </Text>
      )}
    </>
  );
}
