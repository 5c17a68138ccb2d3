import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { formatPlaceName } from '../../utils/labels';
import { listRegionEntries, searchNeighborhoods } from '../../utils/neighborhoods';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FullScreenModal } from './FullScreenModal';
import { useNearbyNeighborhoods } from './hooks/useNearbyNeighborhoods';
import { ErrorNotice } from './Notice';
import { Divider, Row } from './Row';
import { SearchField } from './SearchField';
import { Stack } from './Stack';
import { Text } from './Text';

const formatRegion = (names) => names.filter(Boolean).map(formatPlaceName).join(' ');

/** Finds a neighborhood by location, by name, or through province and district. */
export function NeighborhoodBrowser({ onSelect, onClose }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  const nearby = useNearbyNeighborhoods();
  const [searchText, setSearchText] = useState('');
  const [regionPath, setRegionPath] = useState([]);
  const query = useDeferredValue(searchText.trim());
  const location = query ? null : nearby.data;
  const entries = useMemo(() => {
    if (query) return searchNeighborhoods(query);
    return location?.neighborhoods ?? listRegionEntries(regionPath);
  }, [query, location, regionPath]);

  function goBack() {
    if (searchText) setSearchText('');
    else if (location) nearby.reset();
    else if (regionPath.length > 0) setRegionPath(regionPath.slice(0, -1));
    else onClose();
  }

  function renderEntry({ item: { code, name, province, district } }) {
    if (!code) {
      return (
        <Row label={formatPlaceName(name)} onPress={() => setRegionPath([...regionPath, name])} />
      );
    }
    return (
      <Row
        label={formatPlaceName(name)}
        description={query || location ? formatRegion([province, district]) : undefined}
        accessory={null}
        onPress={() => onSelect({ code, name, position: location?.position })}
      />
    );
  }

  const listHeader = !query && (
    <Stack gap="lg" style={styles.listHeader}>
      {!location && regionPath.length === 0 && (
        <>
          <Button
            label={t('neighborhood.useLocation')}
            icon="locate"
            isLoading={nearby.isPending}
            onPress={nearby.mutate}
          />
          <ErrorNotice error={nearby.error} />
        </>
      )}
      <Text role="heading" variant="label" color="primaryText">
        {location
          ? t('neighborhood.nearby')
          : formatRegion(regionPath) || t('neighborhood.provinces')}
      </Text>
    </Stack>
  );

  return (
    <FullScreenModal
      title={t('neighborhood.title')}
      closeLabel={t('actions.back')}
      onClose={goBack}
    >
      <SearchField
        label={t('neighborhood.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        // Each new list starts at its top.
        key={[query, Boolean(location), ...regionPath].join()}
        data={entries}
        keyExtractor={({ code, name }) => code ?? name}
        renderItem={renderEntry}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={listHeader || null}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="village"
            title={t('neighborhood.noResultsTitle')}
            message={t('neighborhood.noResultsMessage')}
            action={{ label: t('neighborhood.showAll'), variant: 'secondary', onPress: goBack }}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  listHeader: { paddingTop: spacing.sm },
});
