import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../navigation/routes';
import { useActiveFiles } from '../../stores/calendarQueries';
import { space } from '../../theme/tokens';
import { sidesOf } from '../files/sidesOf';
import { TYPE_LOOKS } from '../files/typeLooks';

const MOST_FILES = 30;

interface PickFileSheetProps {
  title: string;
  subtitle?: string;
  onPick(fileId: string): unknown;
  onClose(): void;
}

/** Asks which active file something belongs to. */
export function PickFileSheet({ onPick, ...sheet }: PickFileSheetProps) {
  return (
    <Sheet {...sheet} scrolls={false}>
      <ActiveFiles onPick={onPick} />
    </Sheet>
  );
}

function ActiveFiles({ onPick }: Pick<PickFileSheetProps, 'onPick'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = useActiveFiles(search, MOST_FILES);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('files.search')} value={search} onChange={setSearch} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.stack, styles.list]}>
        <Loaded from={found}>
          {(rows) =>
            rows.length === 0 ? (
              <NoActiveFiles searched={search.trim() !== ''} />
            ) : (
              <RowGroup>
                {rows.map(({ file, parties }) => (
                  <ListRow
                    key={file.id}
                    {...TYPE_LOOKS[file.type]}
                    title={file.fileNo}
                    subtitle={sidesOf(parties) || t('files.card.noParties')}
                    onPress={() => onPick(file.id)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        {found.status === 'ready' && found.data.length === MOST_FILES && (
          <Text variant="caption" ink="secondary" style={layout.centredText}>
            {t('calendar.pickFile.more')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

function NoActiveFiles({ searched }: { searched: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (searched)
    return (
      <EmptyState
        icon="search"
        title={t('calendar.pickFile.noMatch')}
        text={t('calendar.pickFile.noMatchHint')}
      />
    );
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t('calendar.pickFile.noneActive')}
      text={t('calendar.pickFile.noneActiveHint')}
    >
      <Button icon="add" label={t('files.new')} onPress={() => navigation.navigate('FileEditor')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
  list: { padding: space.lg },
});
