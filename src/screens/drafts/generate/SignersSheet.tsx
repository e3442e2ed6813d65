import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { optionsOf } from '../../../components/options';
import { Pill } from '../../../components/Pill';
import { RowWords } from '../../../components/RowWords';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useIsCramped } from '../../../components/useIsCramped';
import type { Signer } from '../../../documents/signers';
import type { SigningMethod } from '../../../domain/value';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { signingEdit } from '../../../stores/drafts/edits';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { space, TOUCH_SIZE } from '../../../theme/tokens';
import { SigningEffect } from './SigningEffect';

const WAYS_TO_SIGN = ['hand', 'electronic'] as const;

export interface SignersProps {
  draft: Draft;
  signers: readonly Signer[];
  actions: DraftActions;
}

export function SignersSheet({ draft, signers, actions, onClose }: SignersProps & { onClose(): void }) {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const signing = signers.filter(({ method }) => method !== 'none');
  const commonWay = WAYS_TO_SIGN.find((way) => signing.every(({ method }) => method === way));
  const setMethod = (some: readonly Signer[], method: SigningMethod = 'hand') =>
    actions.edit((current) => signingEdit(current, some, method));

  const footer = (
    <>
      {!cramped && <SigningEffect draft={draft} />}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('drafts.signing.title')} footer={footer} onClose={onClose}>
      <Segmented
        label={t('drafts.signing.everyone')}
        options={optionsOf(WAYS_TO_SIGN, (way) => t(`drafts.signing.methods.${way}`))}
        value={commonWay}
        onChange={(way) => setMethod(signing, way)}
      />
      <RowGroup>
        {signers.map((signer) => (
          <SignerRow
            key={signer.id}
            signer={signer}
            onJoin={() => setMethod([signer], commonWay)}
            onChange={(method) => setMethod([signer], method)}
          />
        ))}
      </RowGroup>
      {cramped && <SigningEffect draft={draft} />}
    </Sheet>
  );
}

interface SignerRowProps {
  signer: Signer;
  onJoin(): unknown;
  onChange(method: SigningMethod): unknown;
}

function SignerRow({ signer: { kind, name, role, method }, onJoin, onChange }: SignerRowProps) {
  const { t } = useTranslation();
  const signs = method !== 'none';
  const person = <RowWords title={name} subtitle={role} />;
  return (
    <View style={layout.wrap}>
      {kind === 'mediator' ? (
        <View style={[layout.row, styles.person]}>
          <Icon name="checkbox" ink="secondary" size={24} />
          {person}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={signs}
          onPress={signs ? () => onChange('none') : onJoin}
          style={[layout.row, styles.person]}
        >
          <Icon name={signs ? 'checkbox' : 'square-outline'} ink={signs ? 'brand' : 'secondary'} size={24} />
          {person}
        </Touchable>
      )}
      {signs && (
        <Touchable
          aria-label={t('drafts.clause.value', { label: name, text: t(`drafts.signing.methods.${method}`) })}
          onPress={() => onChange(method === 'hand' ? 'electronic' : 'hand')}
          style={styles.method}
        >
          <Pill tone="brand" icon="swap-horizontal" label={t(`drafts.signing.methods.${method}`)} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flexGrow: 1, flexBasis: '55%', gap: space.md, paddingVertical: space.md },
  method: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
