import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import type {ChoiceProps} from '../../components/Segmented';
import {useBooth} from '../../context/BoothContext';
import {CATEGORIES, type Category, type Item} from '../../types/records';

interface CategoryFilter {
  itemIds: readonly string[];
  /** Null while every item fits on the screen, or no category would narrow them. */
  choice: ChoiceProps<Category | null> | null;
}

function onSale(items: readonly Item[], category: Category | null): Item[] {
  return items.filter(
    item => !item.hidden && (category === null || item.category === category),
  );
}

export function useCategoryFilter(capacity: number): CategoryFilter {
  const {t} = useTranslation();
  const categories = useBooth(
    useShallow(({items}) => {
      const all = onSale(items, null).length;
      const narrows = (category: Category): boolean =>
        ![0, all].includes(onSale(items, category).length);
      return all > capacity ? CATEGORIES.filter(narrows) : [];
    }),
  );
  const [wanted, onChange] = useState<Category | null>(null);
  const value = categories.find(category => category === wanted) ?? null;
  const itemIds = useBooth(
    useShallow(({items}) => onSale(items, value).map(item => item.id)),
  );
  const options = [
    {value: null, label: t('common.all')},
    ...categories.map(category => ({
      value: category,
      label: t(`common.category.${category}`),
    })),
  ];
  return {
    itemIds,
    choice:
      categories.length > 0
        ? {label: t('register.category'), options, value, onChange}
        : null,
  };
}
