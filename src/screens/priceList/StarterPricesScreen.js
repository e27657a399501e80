import { Fragment } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/format';
import { parseAmount } from '../../domain/parse';
import { formatPerUnit } from '../../domain/prices';
import { STARTER_PRICE_ITEMS } from '../../domain/starterPrices';
import { createAmountRules, LIMITS } from '../../domain/validation';
import { createPriceItems } from '../../store/priceItems';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useFormDraft } from '../../store/useFormDraft';
import { spacing } from '../../theme';
import { SaveButton } from '../forms/SaveButton';
import { selectPriceLookup } from './selectPriceLookup';

const TITLE = 'Common items';
const PRICE_RULES = createAmountRules(LIMITS.priceItem.unitPrice);
const BLANK_PRICES = Object.fromEntries(
  STARTER_PRICE_ITEMS.map(({ name }) => [name, '']),
);

function filterPricedItems(items, priceTextByName) {
  return items.filter(({ name }) => priceTextByName[name].trim() !== '');
}

/** Lets the contractor price the common items that the price list lacks. */
export function StarterPricesScreen({ navigation }) {
  const dispatch = useDispatch();
  const findPriceItem = useSelector(selectPriceLookup);
  const items = STARTER_PRICE_ITEMS.filter(
    ({ name }) => !findPriceItem({ description: name }),
  );
  const categories = [...new Set(items.map(item => item.category))];
  const form = useForm({ defaultValues: BLANK_PRICES });
  const draft = useFormDraft('starterPrices', form);

  const save = useAsyncAction(async priceTextByName => {
    const priceItems = filterPricedItems(items, priceTextByName).map(item => ({
      ...item,
      unitPrice: parseAmount(priceTextByName[item.name]).value,
    }));
    await dispatch(createPriceItems(priceItems));
    draft.clearDraft();
    showToast({ message: `Added ${formatCount(priceItems.length, 'price')}` });
    navigation.goBack();
  });

  if (items.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="check"
          tone="success"
          title="You’ve priced them all"
          message="Every common item is in your price list."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<AddPricesButton form={form} action={save} items={items} />}
    >
      <Text color="textMuted">
        Put your price on the work you do. Anything left blank stays out of your
        list.
      </Text>
      {categories.map(category => (
        <Fragment key={category}>
          <SectionHeading title={category} />
          <RowsCard>
            {items
              .filter(item => item.category === category)
              .map(item => (
                <StarterRow key={item.name} control={form.control} {...item} />
              ))}
          </RowsCard>
        </Fragment>
      ))}
    </Screen>
  );
}

function StarterRow({ control, name, unit }) {
  return (
    <ListRow
      title={name}
      subtitle={formatPerUnit(unit)}
      actions={
        <FormField
          control={control}
          name={name}
          rules={PRICE_RULES}
          label={`${name} price`}
          isLabelHidden
          prefix="$"
          inputMode="decimal"
          enterKeyHint="done"
          style={styles.price}
        />
      }
    />
  );
}

function AddPricesButton({ form, action, items }) {
  const pricedCount = filterPricedItems(
    items,
    useWatch({ control: form.control }),
  ).length;
  return (
    <SaveButton
      title={
        pricedCount > 0
          ? `Add ${formatCount(pricedCount, 'price')}`
          : 'Add prices'
      }
      disabledReason={pricedCount === 0 && 'Enter at least one price'}
      form={form}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  price: { width: 120, paddingVertical: spacing.sm },
});
