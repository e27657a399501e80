import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Column } from '../../components/Stack';
import { listCategorySuggestions } from '../../domain/prices';
import { createTextRules, LIMITS } from '../../domain/validation';
import { selectPriceItems } from '../../store/priceItems';
import { spacing } from '../../theme';

const CATEGORY_RULES = createTextRules(LIMITS.priceItem.category);

/** The form's `category`, with one-tap suggestions. @param {{form: import('react-hook-form').UseFormReturn}} props */
export function CategoryField({ form }) {
  const category = useWatch({ control: form.control, name: 'category' });
  const suggestions = listCategorySuggestions(useSelector(selectPriceItems));
  return (
    <Column gap={spacing.xs}>
      <FormField
        control={form.control}
        name="category"
        rules={CATEGORY_RULES}
        label="Category"
        isOptional
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ChipGroup
        label="Suggested categories"
        layout="scroll"
        options={suggestions.map(value => ({ value, label: value }))}
        value={category}
        onChange={value =>
          form.setValue('category', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Column>
  );
}
