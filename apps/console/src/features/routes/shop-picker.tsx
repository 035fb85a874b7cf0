import type { Id } from '@fob/domain';
import { LIST_LIMITS, type ListRow } from '@fob/protocol';
import Autocomplete from '@mui/material/Autocomplete';
import ListItemText from '@mui/material/ListItemText';
import TextField from '@mui/material/TextField';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { readList, useFailureText, useText } from '../../kit';
import { stopOf, type Stop } from './stop';

const OFFERED = 50;

interface ShopPickerProps {
  taken: Set<Id>;
  onPick: (stop: Stop) => void;
}

/** Offers the shops that are on no route, or any shop that is searched for. */
export function ShopPicker({ taken, onPick }: ShopPickerProps): ReactElement {
  const t = useText();
  const failureText = useFailureText();
  const [typed, setTyped] = useState('');
  const q = typed.trim().slice(0, LIST_LIMITS.searchChars);
  // Shops already picked are still in the answer until the route is saved.
  const limit = Math.min(OFFERED * (1 + Math.ceil(taken.size / OFFERED)), LIST_LIMITS.rowsPerPage);
  const { data, error } = useQuery({
    queryKey: ['shopPicker', q, limit],
    queryFn: () => readList('customers', { filter: q === '' ? { routeId: null } : { q }, limit }),
    placeholderData: keepPreviousData,
  });
  const whereIs = ({ area, names }: ListRow<'customers'>): string =>
    [area, names.routeId && t('routes.nowOn', { route: names.routeId })]
      .filter(Boolean)
      .join(' · ');
  return (
    <Autocomplete
      options={data?.items ?? []}
      filterOptions={(shops) => shops.filter(({ id }) => !taken.has(id)).slice(0, OFFERED)}
      getOptionLabel={({ name }) => name}
      getOptionKey={({ id }) => id}
      value={null}
      inputValue={typed}
      onInputChange={(_event, text, reason) => setTyped(reason === 'input' ? text : '')}
      onChange={(_event, shop) => shop && onPick(stopOf(shop))}
      noOptionsText={error ? failureText(error) : t('routes.searchShops')}
      openText={t('kit.open')}
      closeText={t('kit.close')}
      renderOption={({ key, ...option }, shop) => (
        <li key={key} {...option}>
          <ListItemText primary={shop.name} secondary={whereIs(shop)} />
        </li>
      )}
      renderInput={(params) => (
        // Enter in the search must not save the route.
        <TextField
          {...params}
          label={t('routes.addShop')}
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
      )}
    />
  );
}
