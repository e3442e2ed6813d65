import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { joinWithAnd } from '../../../domain/turkishText';
import { SignersSheet, type SignersProps } from './SignersSheet';

const MOST_NAMES = 6;

export function SignersRow(props: SignersProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const names = props.signers.filter(({ method }) => method !== 'none').map(({ name }) => name);
  const count = names.length - MOST_NAMES;
  const others = count > 0 ? [t('drafts.signing.others', { count })] : [];
  return (
    <>
      <ListRow
        title={t('drafts.signing.title')}
        subtitle={joinWithAnd([...names.slice(0, MOST_NAMES), ...others])}
        onPress={() => setOpen(true)}
      />
      {open && <SignersSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
