import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorForm } from '../../components/form/useEditorForm';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { createSimilarFile, useFilePattern, type FilePattern } from '../../stores/reuse/similarFile';
import { useUnsavedForm, type FormId } from '../../stores/unsavedForms';
import { together } from '../../stores/useLiveQuery';
import { partyRow } from '../parties/partyRow';
import { useFoldedParties } from '../parties/useFoldedParties';
import { AllFileFields } from './AllFileFields';
import { blankTypedFile, fieldAtFault, fileSchema, type TypedFile } from './fileForm';

export function SimilarFileScreen({ route: { params } }: ScreenProps<'SimilarFile'>) {
  const { t } = useTranslation();
  const formId = { formKey: `similarFile/${params.fileId}`, fileId: params.fileId };
  const loaded = together(useFilePattern(params.fileId), useUnsavedForm<TypedFile>(formId.formKey));
  return (
    <LoadedScreen title={t('files.similar.title')} from={loaded}>
      {([pattern, unsaved]) => <SimilarFile formId={formId} pattern={pattern} unsaved={unsaved} />}
    </LoadedScreen>
  );
}

interface SimilarFileProps {
  formId: FormId;
  pattern: FilePattern;
  unsaved: Partial<TypedFile>;
}

/** On a screen that is already filled in, a presumed assignment date would pass unread. */
function typedFileOf({ kind, type, subTopics, bureau, claims }: FilePattern): TypedFile {
  return {
    ...blankTypedFile(null),
    kind,
    type,
    subTopics,
    bureau,
    claims: claims?.join('\n') ?? '',
  };
}

function SimilarFile({ formId, pattern, unsaved }: SimilarFileProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const [fileId] = useState(() => app.services.random.uuid());
  const { shown, unfoldButton } = useFoldedParties(pattern.respondents);
  const hasClauses = pattern.clauses.length > 0;

  const form = useEditorForm({
    id: formId,
    schema: fileSchema,
    initial: typedFileOf(pattern),
    unsaved,
    isNew: true,
    save: (fields) => createSimilarFile(app, { ...fields, id: fileId }, pattern),
    fieldAtFault,
    onSaved: () => navigation.replace('FileDetail', { fileId }),
  });

  return (
    <EditorScreen
      form={form}
      title={t('files.similar.title')}
      subtitle={t('files.similar.subtitle', { fileNo: pattern.firstFileNo })}
    >
      {(shown.length > 0 || hasClauses) && (
        <>
          <SectionHeader title={t('files.similar.carried')} />
          <RowGroup>
            {shown.map((party, index) => (
              <ListRow key={index} {...partyRow(party, party.representatives)} />
            ))}
            {unfoldButton}
            {hasClauses && (
              <ListRow
                icon="create"
                tone="amber"
                title={t('files.similar.clauses')}
                subtitle={t('files.similar.clausesHint')}
              />
            )}
          </RowGroup>
        </>
      )}
      {pattern.claims === null && (
        <Notice tone="blue" icon="eye-off" text={t('files.similar.claimsLeftOut')} />
      )}
      <AllFileFields form={form} />
    </EditorScreen>
  );
}
