import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { useBottomClearance } from '../../components/useBottomClearance';
import type { TabProps } from '../../navigation/routes';
import { useAppStore } from '../../stores/appCore';
import { createFileListStore } from '../../stores/fileListStore';
import { radii, shadows, space } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';
import { FileCard } from './FileCard';
import { FilesHeader } from './FilesHeader';
import { NoFiles } from './NoFiles';

/** Lets the last card scroll clear of the floating button. */
const BUTTON_CLEARANCE = 72;

export function FilesScreen({ navigation }: TabProps<'Files'>) {
  const { t } = useTranslation();
  const { list, filter, follow, showMore } = useAppStore(createFileListStore, (state) => state);
  const bottom = useBottomClearance();
  useEffect(follow, [follow]);

  return (
    <View style={layout.fill}>
      <FilesHeader />
      <SyncBanner />
      <Loaded from={list}>
        {({ rows, counts }) =>
          rows.length === 0 ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.empty, { paddingBottom: bottom }]}
            >
              <NoFiles counts={counts} />
            </ScrollView>
          ) : (
            <>
              <FlashList
                key={filter.status}
                data={rows}
                keyExtractor={({ file }) => file.id}
                renderItem={({ item }) => <FileCard {...item} />}
                onEndReached={showMore}
                onEndReachedThreshold={1}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding: space.lg, paddingBottom: bottom + BUTTON_CLEARANCE }}
              />
              <Button
                variant="accent"
                icon="add"
                label={t('files.new')}
                onPress={() => navigation.navigate('FileEditor')}
                style={[styles.newFile, { bottom: bottom + space.md }]}
              />
            </>
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: space.lg },
  newFile: {
    position: 'absolute',
    right: space.lg,
    borderRadius: radii.pill,
    paddingHorizontal: space.xl,
    boxShadow: shadows.floating,
  },
});
