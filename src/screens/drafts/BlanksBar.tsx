import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { space } from '../../theme/tokens';

/** Stays over the list, so that the next blank is one tap away from any clause. */
export function BlanksBar({ count, onFill }: { count: number; onFill(): unknown }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View style={styles.bar}>
      <Notice
        icon="create"
        text={t('drafts.unfilledCount', { count })}
        action={{ label: t('drafts.fillInOrder'), onPress: onFill }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
