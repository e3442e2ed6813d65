import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import type { ApplicationForm } from '../../domain/applicationForm/applicationForm';
import { CAPACITIES_BY_TYPE } from '../../domain/capacity';
import { joinWithAnd } from '../../domain/turkishText';
import { useStackNavigation } from '../../navigation/routes';
import { BureauField } from '../files/BureauField';
import { DeadlineFields } from '../files/DeadlineFields';
import { FileField } from '../files/FileField';
import { MatterFields } from '../files/MatterFields';
import { CapacityField } from '../parties/CapacityField';
import { applicantsCapacity, withApplicantsAs } from './importedParties';
import { LeaveQuestion } from './LeaveQuestion';
import { PartiesToImport } from './PartiesToImport';
import { ReviewFooter } from './ReviewFooter';
import { reviewParty } from './reviewParty';
import { UnreadLines } from './UnreadLines';
import { useReview } from './useReview';

export function FormReview({ application }: { application: ApplicationForm }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openFile = (fileId: string) => navigation.replace('FileDetail', { fileId });
  const { form, type, parties, changeParties, isEdited, save } = useReview(application, openFile);

  const { proposedType, typeAsWritten: words, unreadLines } = application;
  const isProposal = type !== null && type === proposedType;
  const typeHint =
    words && t(isProposal ? 'formImport.review.typeProposed' : 'formImport.review.typeAsWritten', { words });

  const reviews = parties.map(reviewParty);
  const remarkedCount = reviews.filter(({ remarks }) => remarks.length > 0).length;
  // They stand below the fold, and the file can be created without ever scrolling to them.
  const toLookAt = [
    ...(unreadLines.length > 0 ? [t('formImport.review.unreadCount', { number: unreadLines.length })] : []),
    ...(remarkedCount > 0 ? [t('formImport.review.remarkedCount', { number: remarkedCount })] : []),
  ];

  return (
    <Screen
      title={t('formImport.review.title')}
      subtitle={t('formImport.review.partiesRead', { number: application.parties.length })}
      footer={<ReviewFooter form={form} onSave={save} onOpen={openFile} />}
    >
      {toLookAt.length > 0 && (
        <Notice
          icon="arrow-down-circle"
          text={t('formImport.review.toLookAt', { things: joinWithAnd(toLookAt) })}
        />
      )}
      <SectionHeader title={t('formImport.review.missing')} />
      <Card>
        <FieldRow>
          <FileField form={form} name="assignmentDate" />
          <FileField form={form} name="mediationNo" />
        </FieldRow>
        <DeadlineFields form={form} />
      </Card>

      <SectionHeader title={t('formImport.review.matter')} />
      <Card>
        <MatterFields form={form} typeHint={typeHint} />
        {type && (
          <CapacityField
            label={t('formImport.review.applicantCapacity')}
            hint={t('formImport.review.applicantCapacityHint')}
            capacities={CAPACITIES_BY_TYPE[type]}
            value={applicantsCapacity(parties)}
            onChange={(capacity) => changeParties(withApplicantsAs(parties, capacity, type))}
          />
        )}
      </Card>

      <UnreadLines lines={unreadLines} />
      <PartiesToImport reviews={reviews} type={type} onChange={changeParties} />

      <SectionHeader title={t('formImport.review.application')} />
      <Card>
        <BureauField form={form} />
        <FieldRow>
          <FileField form={form} name="fileNo" />
          <FileField form={form} name="applicationDate" />
        </FieldRow>
        <FileField form={form} name="subject" />
        <FileField form={form} name="claims" />
      </Card>
      <LeaveQuestion isEdited={isEdited} />
    </Screen>
  );
}
