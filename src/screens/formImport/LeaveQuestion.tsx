import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Asks before the review is left for anything but the file that takes its place. */
export function LeaveQuestion({ isEdited }: { isEdited: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isEdited, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    leaving && (
      <ConfirmSheet
        title={t('formImport.leave.title')}
        text={t('formImport.leave.text')}
        confirmLabel={t('formImport.leave.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
