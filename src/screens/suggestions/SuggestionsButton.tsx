import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { space } from '../../theme/tokens';
import { SuggestionList, type SuggestionListProps } from './SuggestionList';

export function SuggestionsButton(props: SuggestionListProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon="sparkles"
        label={t('suggestions.title')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open && (
        <Sheet
          title={t('suggestions.title')}
          subtitle={t(`suggestions.source.${props.draft.source.dossier.file.type}`)}
          scrolls={false}
          onClose={() => setOpen(false)}
        >
          <SuggestionList {...props} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', paddingHorizontal: space.md },
});
