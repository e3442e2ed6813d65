import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { optionsOf } from '../../../components/options';
import { Sheet } from '../../../components/Sheet';
import { PLACEHOLDERS } from '../../../content/templates/catalogue';
import { FREE_KINDS, FREE_PLACEHOLDERS } from '../../../content/templates/freePlaceholders';
import { nextFreeBlank, toEditableText } from '../../../documents/notation/editableText';
import { writeTokens } from '../../../documents/notation/tokens';
import type { Draft } from '../../../stores/drafts/loadDraft';

interface BlankSheetProps {
  draft: Draft;
  /** A new blank is numbered after those that the clause's text already has. */
  onChoose(blankFor: (text: string) => string): void;
  onClose(): void;
}

export function BlankSheet({ draft, onChoose, onClose }: BlankSheetProps) {
  const { t } = useTranslation();
  const shared = draft.rendered.fields.filter(({ key }) => PLACEHOLDERS.has(key));
  return (
    <Sheet title={t('drafts.writing.insert')} onClose={onClose}>
      <Card>
        <ChoiceField
          label={t('drafts.writing.newBlank')}
          options={optionsOf(FREE_KINDS, (kind) => FREE_PLACEHOLDERS[kind].label)}
          value={null}
          onChange={(kind) => onChoose((text) => nextFreeBlank(kind, text))}
        />
      </Card>
      {shared.length > 0 && (
        <Card>
          <ChoiceField
            label={t('drafts.writing.draftBlank')}
            options={optionsOf(shared, ({ label }) => label)}
            value={null}
            onChange={({ key }) => onChoose(() => toEditableText(writeTokens([{ type: 'slot', key }])))}
          />
        </Card>
      )}
    </Sheet>
  );
}
