import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { isAgreement } from '../../content/records/documentSets';
import { RECORD_WARNINGS } from '../../content/records/recordWarnings';
import { ministryPays } from '../../content/records/result';
import type { CaseFile } from '../../domain/caseFile';
import type { CalculatedCase } from '../../domain/fees/feeCalculation';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { removeFee, saveFee } from '../../stores/fees/feeActions';
import { useFileFee } from '../../stores/fees/feeQueries';
import type { FileFee } from '../../stores/fees/readFileFee';
import { forgetUnsavedForm, keepUnsavedForm, useUnsavedForm } from '../../stores/unsavedForms';
import { useAutosave } from '../../stores/useAutosave';
import { together } from '../../stores/useLiveQuery';
import { FeeCalculator } from './FeeCalculator';
import { feeFormId, type TypedFee } from './typedFee';
import { useFeeForm } from './useFeeForm';

export function FileFeeScreen({ route: { params } }: ScreenProps<'FileFee'>) {
  const { t } = useTranslation();
  const loaded = together(
    useFileFee(params.fileId),
    useUnsavedForm<TypedFee>(feeFormId(params.fileId).formKey),
  );
  return (
    <LoadedScreen title={t('fees.title')} from={loaded}>
      {([fileFee, unsaved]) => <FileCalculator fileFee={fileFee} unsaved={unsaved} />}
    </LoadedScreen>
  );
}

/** The calculator knows only "no agreement", and would promise the Ministry's fee for a duplicate entry too. */
function endedUnpaid(file: CaseFile): boolean {
  const { kind, ending } = file;
  return (
    kind === 'precondition' && ending !== null && !isAgreement(ending.outcome) && !ministryPays(ending, file)
  );
}

function FileCalculator({ fileFee, unsaved }: { fileFee: FileFee; unsaved: Partial<TypedFee> }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const { file, feeCase, saved } = fileFee;
  const formId = feeFormId(file.id);
  const resumed = Object.keys(unsaved).length > 0;
  const autosave = useAutosave(() => keepUnsavedForm(app, formId, form.changes));
  const form = useFeeForm(feeCase, unsaved, autosave.touch);

  async function leaveAfter(write: Promise<void>) {
    await write;
    autosave.cancel();
    await forgetUnsavedForm(app, formId.formKey);
    navigation.goBack();
  }
  const save = (calculated: CalculatedCase) => leaveAfter(saveFee(app, fileFee, calculated));
  const remove = () => leaveAfter(removeFee(app, file.id));

  const toolbar = (
    <>
      <View style={layout.fill}>
        <BackButton tone="onBrand" />
      </View>
      {saved && (
        <IconButton tone="onBrand" icon="trash-outline" label={t('fees.saved.remove')} onPress={remove} />
      )}
    </>
  );
  const notice = (
    <>
      {endedUnpaid(file) && <Notice text={RECORD_WARNINGS.ministryDoesNotPay} />}
      {resumed && form.isEdited && (
        <Notice
          tone="blue"
          icon="time"
          text={t('fees.unsaved')}
          action={{ label: t('common.startOver'), onPress: form.startOver }}
        />
      )}
    </>
  );
  return <FeeCalculator form={form} fileNo={file.fileNo} toolbar={toolbar} notice={notice} onSave={save} />;
}
