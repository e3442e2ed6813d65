import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

export function RecoveryCodeRow({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <>
      <ListRow
        icon="key"
        tone="amber"
        title={t('sync.code.title')}
        subtitle={subtitle}
        onPress={() => setShown(true)}
      />
      {shown && <RecoveryCodeSheet onClose={() => setShown(false)} />}
    </>
  );
}
