import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCountries } from './countries';
import { normalizeSearchText } from '../../utils/search-text';
import { BackButton, Header } from '../ui/header';
import { ListNote } from '../ui/list-labels';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { ThemedModal } from '../ui/themed-modal';
import { Touchable } from '../ui/touchable';

function CountryRow({ country, isSelected, onPress }) {
  const fill = isSelected ? 'bg-primary-container' : 'bg-background-list';
  return (
    <Touchable
      className={`min-h-[52px] flex-row items-center gap-3 px-4 ${fill}`}
      onPress={onPress}
    >
      <Text aria-hidden variant="title">
        {country.flag}
      </Text>
      <Text weight="500" className="flex-1">
        {country.name}
      </Text>
      <Text color="text-muted">{country.callingCode}</Text>
    </Touchable>
  );
}

export function CountryPicker({ selectedCode, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(), []);
  const searchText = normalizeSearchText(query.trim());
  const matches = countries.filter(({ name, callingCode, code }) =>
    normalizeSearchText(`${name} ${callingCode} ${code}`).includes(searchText),
  );
  return (
    <ThemedModal
      animationType="slide"
      aria-label={t('phoneNumber.chooseCountry')}
      onClose={onClose}
    >
      <Screen>
        <Header title={t('phoneNumber.chooseCountry')} leading={<BackButton onPress={onClose} />} />
        <SearchField
          label={t('phoneNumber.searchCountries')}
          value={query}
          onChangeText={setQuery}
        />
        <FlashList
          data={matches}
          keyExtractor={(country) => country.code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<ListNote text={t('common.noResults', { query })} />}
          renderItem={({ item }) => (
            <CountryRow
              country={item}
              isSelected={item.code === selectedCode}
              onPress={() => onSelect(item.code)}
            />
          )}
        />
      </Screen>
    </ThemedModal>
  );
}
