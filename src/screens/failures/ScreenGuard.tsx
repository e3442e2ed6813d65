import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { FailurePage } from '../../components/FailurePage';

/** A navigator's `screenLayout`: a screen that throws shows a way back, and the others go on working. */
export function ScreenGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary fallback={(retry) => <ScreenFailed retry={retry} />}>{children}</ErrorBoundary>;
}

function ScreenFailed({ retry }: { retry(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FailurePage title={t('common.screenFailed.title')} text={t('common.screenFailed.text')}>
      <Button label={t('common.retry')} onPress={retry} />
      {navigation.canGoBack() && (
        <Button variant="tinted" label={t('common.screenFailed.back')} onPress={() => navigation.goBack()} />
      )}
    </FailurePage>
  );
}
