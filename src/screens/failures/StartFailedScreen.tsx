import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailurePage } from '../../components/FailurePage';
import { describeFailure } from '../../stores/describeFailure';

/** A database that will not open is left as it is: an empty one in its place would look like lost files. */
export function StartFailedScreen({ error, retry }: { error: unknown; retry(): unknown }) {
  const { t } = useTranslation();
  return (
    <FailurePage
      title={t('common.startFailed.title')}
      text={t('common.startFailed.text', { reason: describeFailure(error) })}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </FailurePage>
  );
}
