import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { SearchField } from '../../components/SearchField';
import { FILE_STATUSES } from '../../domain/caseFile';
import { formatDayWeekday } from '../../domain/day';
import { useStackNavigation } from '../../navigation/routes';
import { useAppStore } from '../../stores/appCore';
import { createFileListStore } from '../../stores/fileListStore';
import { useToday } from '../../stores/nowStore';
import { space } from '../../theme/tokens';
import { FilterSheet } from './FilterSheet';

export function FilesHeader() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { list, filter, changeFilter } = useAppStore(createFileListStore, (state) => state);
  const [filtering, setFiltering] = useState(false);
  const today = formatDayWeekday(useToday());
  const loaded = list.status === 'ready' ? list.data : null;
  const filtered = filter.kind !== null || filter.type !== null;

  return (
    <GradientHeader
      title={t('files.title')}
      subtitle={
        loaded?.sessionsToday
          ? t('files.todayWithSessions', { today, sessions: loaded.sessionsToday })
          : today
      }
      actions={
        <IconButton
          tone="onBrand"
          icon="document-attach-outline"
          label={t('formImport.short')}
          onPress={() => navigation.navigate('FormImport')}
        />
      }
    >
      <View style={[layout.row, styles.search]}>
        <View style={layout.fill}>
          <SearchField
            onGradient
            label={t('files.search')}
            value={filter.search}
            onChange={(search) => changeFilter({ search })}
          />
        </View>
        <IconButton
          icon={filtered ? 'funnel' : 'options-outline'}
          tone={filtered ? 'amber' : 'onBrand'}
          label={t(filtered ? 'files.filter.inUse' : 'files.filter.title')}
          onPress={() => setFiltering(true)}
        />
      </View>
      <View role="tablist" style={layout.wrap}>
        {FILE_STATUSES.map((status) => (
          <Chip
            key={status}
            role="tab"
            label={`${t(`files.status.${status}`)} ${loaded?.counts[status] ?? ''}`}
            selected={status === filter.status}
            onPress={() => changeFilter({ status })}
          />
        ))}
      </View>
      {filtering && (
        <FilterSheet filter={filter} onChange={changeFilter} onClose={() => setFiltering(false)} />
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: space.xs },
});
