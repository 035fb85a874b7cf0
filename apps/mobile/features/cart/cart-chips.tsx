import { queries } from '@fob/device';
import type { Id } from '@fob/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../app';
import { Chip, ChipBar, useKeyboardShown } from '../../ui';
import { FilterChip } from './filter-chip';

export interface Filters {
  categoryId: Id | null;
  brandId: Id | null;
}

interface CartChipsProps extends Filters {
  reviewing: boolean;
  onReview: () => void;
  onBrowse: (change: Partial<Filters>) => void;
}

/** Chooses what the list shows. It gives its room to the list while the keyboard is up. */
export const CartChips = memo(function CartChips({
  categoryId,
  brandId,
  reviewing,
  onReview,
  onBrowse,
}: CartChipsProps): ReactElement {
  const { t } = useTranslation();
  const lookups = useLiveQuery(queries.lookups()).data;
  // Hidden and not removed: a filter's sheet has a search field, and must outlive its keyboard.
  return (
    <ChipBar hidden={useKeyboardShown()}>
      <Chip
        kind="checkbox"
        label={t('cart.inCart')}
        selected={reviewing}
        onPress={() => (reviewing ? onBrowse({}) : onReview())}
      />
      <FilterChip
        label={t('cart.category')}
        allLabel={t('cart.allCategories')}
        choices={lookups?.categories ?? []}
        value={categoryId}
        onChange={(id) => onBrowse({ categoryId: id })}
      />
      <FilterChip
        label={t('cart.brand')}
        allLabel={t('cart.allBrands')}
        choices={lookups?.brands ?? []}
        value={brandId}
        onChange={(id) => onBrowse({ brandId: id })}
      />
    </ChipBar>
  );
});
