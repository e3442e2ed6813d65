import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { documentIdOf } from '../../stores/drafts/documentIdOf';
import type { DraftActions } from '../../stores/drafts/draftStore';
import type { ShownDraft } from '../../stores/drafts/shownDraft';
import { useDraft } from '../../stores/drafts/useDraft';
import { useInvitations } from '../../stores/records/invitationQueries';
import { recordIn } from '../../stores/records/recordIn';
import { SessionRow } from '../sessions/SessionRow';
import { AddSessionRow } from './AddSessionRow';
import { GenerateLettersButton } from './GenerateLettersButton';
import { InvitationRow } from './InvitationRow';
import { MissingBasics } from './MissingBasics';

export function InvitationLettersScreen({ route: { params } }: ScreenProps<'InvitationLetters'>) {
  const { t } = useTranslation();
  const { draft, actions } = useDraft(documentIdOf({ fileId: params.fileId, docType: 'invitationLetter' }));
  return (
    <LoadedScreen title={t('records.letters.title')} from={draft}>
      {(loaded) => <InvitationLetters draft={loaded} actions={actions} />}
    </LoadedScreen>
  );
}

function InvitationLetters({ draft, actions }: { draft: ShownDraft; actions: DraftActions }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { dossier } = draft.source;
  const session = recordIn(draft).meetings[0]?.session;
  const title = t('records.letters.title');

  return (
    <LoadedScreen title={title} from={useInvitations(draft)}>
      {(invitations) => (
        <Screen
          title={title}
          subtitle={dossier.file.fileNo}
          footer={
            invitations.length > 0 && <GenerateLettersButton invitations={invitations} actions={actions} />
          }
        >
          <MissingBasics dossier={dossier} />
          {draft.findings.map(({ message }) => (
            <Notice key={message} tone="red" icon="warning" text={message} />
          ))}
          {invitations.some(({ outdated }) => outdated) && (
            <Notice text={t('records.letters.someOutdated')} />
          )}
          <RowGroup>
            {session ? <SessionRow session={session} /> : <AddSessionRow needed fileId={dossier.file.id} />}
            <ListRow
              icon="create"
              title={t('records.letters.editText')}
              subtitle={t('records.letters.editTextHint')}
              onPress={() => navigation.navigate('DraftEditor', { documentId: draft.document.id })}
            />
          </RowGroup>
          {invitations.length > 0 && (
            <>
              <SectionHeader title={t('records.letters.addressees')} />
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.addressee.id} invitation={invitation} />
                ))}
              </RowGroup>
            </>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
