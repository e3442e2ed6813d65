import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { contactLogOf } from '../../domain/contacts/peopleOf';
import type { ScreenProps } from '../../navigation/routes';
import { useDossier } from '../../stores/useDossier';
import { space } from '../../theme/tokens';
import { ContactRow } from './ContactRow';

export function ContactLogScreen({ route: { params }, navigation }: ScreenProps<'ContactLog'>) {
  const { t } = useTranslation();
  const title = t('contacts.log.title');
  const addButton = (
    <Button
      icon="add"
      label={t('contacts.log.add')}
      onPress={() => navigation.navigate('ContactEditor', params)}
    />
  );

  return (
    <LoadedScreen title={title} from={useDossier(params.fileId)}>
      {(dossier) => (
        <Screen
          title={title}
          subtitle={dossier.file.fileNo}
          footer={addButton}
          scrolls={dossier.contacts.length === 0}
        >
          {dossier.contacts.length === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('contacts.log.empty.title')}
              text={t('contacts.log.empty.text')}
            />
          ) : (
            <FlashList
              data={contactLogOf(dossier).reverse()}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <RowGroup>
                    <ContactRow contact={item} />
                  </RowGroup>
                </View>
              )}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  item: { paddingBottom: space.sm },
});
