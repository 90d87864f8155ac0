import { filterBySearchText } from '@morocota/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '~/shared/i18n';
import { useGoBack } from '~/shared/lib/useGoBack';
import {
  AppText,
  isSearchable,
  OptionRow,
  SheetHeader,
  TextField,
  usePickerStore,
} from '~/shared/ui';

export function PickerSheet(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { request } = usePickerStore();
  const [searchText, setSearchText] = useState('');
  if (!request) return <Redirect href="/" />;

  function selectValue(value: string): void {
    goBack();
    request?.onChange(value);
  }

  return (
    <FlatList
      className="bg-sheet"
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 20 }}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      data={filterBySearchText(
        request.options,
        searchText,
        (option) => `${option.label} ${option.description ?? ''}`
      )}
      keyExtractor={(option) => option.value}
      ListHeaderComponent={
        <View className="pb-2">
          <SheetHeader title={request.title} />
          {isSearchable(request) && (
            <TextField
              label={t('common.search')}
              value={searchText}
              onChangeText={setSearchText}
              autoCorrect={false}
              inputMode="search"
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <AppText tone="content-secondary" className="py-4">
          {t('common.noMatches')}
        </AppText>
      }
      renderItem={({ item: { value, label, description } }) => (
        <OptionRow
          label={label}
          description={description}
          isChecked={value === request.value}
          onPress={() => selectValue(value)}
        />
      )}
    />
  );
}
