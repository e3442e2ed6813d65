import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { REPRESENTATIVE_RELATIONS } from '../../content/documentWords';
import { ROLE_NAMES } from '../../content/names';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { shareVersion } from '../../stores/documents/shareVersion';
import type { Invitation } from '../../stores/records/invitations';
import { versionDay } from '../documents/versionDay';

export function InvitationRow({ invitation: { addressee, version, outdated } }: { invitation: Invitation }) {
  const { name, isLawyer, parties } = addressee;
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const side = ROLE_NAMES[parties[0]?.role ?? 'respondent'];
  const role = isLawyer ? `${side} ${REPRESENTATIVE_RELATIONS.lawyer}` : side;
  if (!version) return <ListRow icon="mail-outline" tone="neutral" title={name} subtitle={role} />;

  const open = () => navigation.navigate('DocumentPreview', { documentId: version.documentId });
  if (outdated) {
    return (
      <ListRow
        icon="alert-circle"
        tone="amber"
        title={name}
        subtitle={`${role} · ${t('records.letters.outdated')}`}
        onPress={open}
      />
    );
  }
  return (
    <ListRow
      icon="mail"
      tone="green"
      title={name}
      subtitle={`${role} · ${versionDay(version)}`}
      onPress={open}
      trailing={
        <IconButton
          icon="share-outline"
          label={t('documents.shareNamed', { name })}
          onPress={() => shareVersion(app, version)}
        />
      }
    />
  );
}
