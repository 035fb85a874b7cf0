import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@fob/domain';
import type { Option } from './chip';
import { List } from './list';
import { Row } from './row';
import { SearchField } from './search-field';
import { SheetFrame } from './sheet-frame';
import { EmptyState } from './states';

const MOST_WITHOUT_SEARCH = 9;

interface OptionSheetProps<V> {
  title: string;
  options: readonly Option<V>[];
  /** Left out for a menu of actions, in which nothing is ticked. */
  value?: V;
  onChoose: (value: V) => void;
  onClose: () => void;
}

/** One choice from a list, which can be searched when it is long. Choosing closes it. */
export function OptionSheet<V>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: OptionSheetProps<V>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const keyOf = (option: Option<V>): string => String(option.value);
  const renderOption = (option: Option<V>): ReactElement => (
    <Row
      key={keyOf(option)}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      checked={value === undefined ? undefined : option.value === value}
      onPress={() => {
        onClose();
        onChoose(option.value);
      }}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <SheetFrame title={title} onClose={onClose} body="flush">
        {options.map(renderOption)}
      </SheetFrame>
    );
  }
  return (
    <SheetFrame title={title} onClose={onClose} body="fill">
      <SearchField label={t('ui.search')} value={search} onChangeText={setSearch} />
      <List
        items={options.filter((option) => matchesSearch(option.label, search))}
        keyOf={keyOf}
        renderItem={renderOption}
        rowHeight={57}
        queryKey={search}
        empty={
          <EmptyState
            icon="search"
            title={t('ui.noMatch.title')}
            message={t('ui.noMatch.message')}
          />
        }
      />
    </SheetFrame>
  );
}
