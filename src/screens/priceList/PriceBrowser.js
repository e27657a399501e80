import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { formatPerUnit, listCategories } from '../../domain/prices';
import { createSearch, createSearchText } from '../../domain/search';
import { selectPriceItems } from '../../store/priceItems';
import { SearchableListScreen } from '../estimates/SearchableListScreen';

const ALL_CATEGORIES = { value: '', label: 'All' };

/**
 * A screen of price items with search and category filters. Other props go to the Screen.
 *
 * @param {{onSelect: (priceItemId: string) => void}} props
 */
export function PriceBrowser({ onSelect, ...screenProps }) {
  const navigation = useNavigation();
  const priceItems = useSelector(selectPriceItems);
  const [selectedCategory, setSelectedCategory] = useState('');
  const categories = useMemo(() => listCategories(priceItems), [priceItems]);
  const renderRow = useCallback(
    priceItem => <PriceRow priceItem={priceItem} onSelect={onSelect} />,
    [onSelect],
  );
  const openNewPriceForm = () => navigation.navigate('PriceItemForm');
  // Deleting the last item of the selected category removes that category.
  const category = categories.includes(selectedCategory)
    ? selectedCategory
    : '';
  const search = useMemo(
    () =>
      createSearch(
        priceItems.filter(
          item => category === '' || item.category === category,
        ),
        item => createSearchText(item.name, item.category),
      ),
    [category, priceItems],
  );

  return (
    <SearchableListScreen
      searchPlaceholder="Search prices"
      search={search}
      onClearFilters={() => setSelectedCategory('')}
      renderRow={renderRow}
      filters={
        categories.length > 0 && (
          <ChipGroup
            label="Category"
            layout="scroll"
            options={[
              ALL_CATEGORIES,
              ...categories.map(value => ({ value, label: value })),
            ]}
            value={category}
            onChange={setSelectedCategory}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="tag-outline"
          title="Price it once"
          message="Save what you charge, and every drafted estimate uses your prices first."
          action={{
            label: 'Start with common items',
            onPress: () => navigation.navigate('StarterPrices'),
          }}
        >
          <Button
            title="Add my own"
            variant="text"
            onPress={openNewPriceForm}
          />
        </EmptyState>
      }
      createAction={
        priceItems.length > 0 && {
          label: 'New price',
          onPress: openNewPriceForm,
        }
      }
      {...screenProps}
    />
  );
}

function PriceRow({ priceItem, onSelect }) {
  return (
    <ListRow
      title={priceItem.name}
      subtitle={priceItem.category}
      numberOfLines={2}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(priceItem.unitPrice)}
          </Text>
          <Text variant="caption">{formatPerUnit(priceItem.unit)}</Text>
        </>
      }
      onPress={() => onSelect(priceItem.id)}
    />
  );
}
