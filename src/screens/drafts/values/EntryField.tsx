import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FieldRow } from '../../../components/form/Field';
import { MoneyField } from '../../../components/form/MoneyField';
import { MultiChoiceField } from '../../../components/form/MultiChoiceField';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { LinkButton } from '../../../components/LinkButton';
import { optionsOf } from '../../../components/options';
import { amountInWords, CURRENCY_NAMES } from '../../../domain/amountInWords';
import { capitalise } from '../../../domain/turkishText';
import { ofKind, type SimpleValue } from '../../../domain/value';
import { i18n } from '../../../i18n';
import { CurrencyButton } from './CurrencyButton';
import { DateEntry } from './DateEntry';
import { accountPicks } from './picks';
import { QuickPicks } from './QuickPicks';
import { useEntryText, type EntryProps } from './useEntryText';

/** In a row of a list, a long file's other parties wait behind "Tümü". */
const PARTIES_SHOWN_IN_A_ROW = 6;
/** A field that went on growing would take its cursor under the sheet's buttons. */
const TEXT_LINES = 5;

const NUMBER_INPUTS: Partial<Record<SimpleValue['kind'], Partial<TextFieldProps>>> = {
  count: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  percent: { keyboardType: 'decimal-pad', suffix: '%' },
  share: {
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    placeholder: i18n.t('drafts.value.shareExample'),
  },
};

/** The right control for one simple value. */
export function EntryField(props: EntryProps) {
  switch (props.column.kind) {
    case 'text':
      return <TextEntry {...props} />;
    case 'choice':
      return <ChoiceEntry {...props} />;
    case 'party':
      return <PartyEntry {...props} />;
    case 'date':
      return <DateEntry {...props} />;
    case 'money':
      return <MoneyEntry {...props} />;
    case 'iban':
      return <IbanEntry {...props} />;
    default:
      return <BareEntry {...props} />;
  }
}

/** A typed value's field, with nothing around it. */
export function BareEntry({ placeholder, ...props }: EntryProps & { placeholder?: string }) {
  const { column, entry, alone } = props;
  const { field } = useEntryText(props);
  const input = NUMBER_INPUTS[column.kind];
  return column.kind === 'money' ? (
    <MoneyField {...field} placeholder={placeholder} suffix={CURRENCY_NAMES[entry.currency].sign} />
  ) : (
    <TextField {...field} {...input} placeholder={placeholder ?? input?.placeholder} large={alone} />
  );
}

function TextEntry(props: EntryProps) {
  const { column, alone, multiline } = props;
  const { field } = useEntryText(props);
  const picks = column.options?.map((text) => ({ label: text, value: { text } })) ?? props.picks ?? [];
  return (
    <>
      <TextField
        {...field}
        dictation={multiline}
        multiline={multiline}
        numberOfLines={multiline ? TEXT_LINES : undefined}
        autoFocus={alone && picks.length === 0}
      />
      <QuickPicks {...props} picks={picks} />
    </>
  );
}

function ChoiceEntry({ column, entry, alone, onChange }: EntryProps) {
  return (
    <ChoiceField
      label={column.label}
      labelHidden={alone}
      options={optionsOf(column.options ?? [], capitalise)}
      value={entry.text}
      onChange={(text) => onChange({ text })}
    />
  );
}

function PartyEntry({ column, entry, form, alone, onChange }: EntryProps) {
  const { t } = useTranslation();
  const { parties } = form.draft.source.dossier;
  const allIds = parties.map(({ id }) => id);
  return (
    <>
      <MultiChoiceField
        label={column.label}
        labelHidden={alone}
        hint={parties.length === 0 ? t('drafts.value.noParties') : undefined}
        options={parties.map(({ id, name }) => ({ value: id, label: name }))}
        shownAtFirst={alone ? undefined : PARTIES_SHOWN_IN_A_ROW}
        value={entry.partyIds}
        onChange={(chosen) => onChange({ partyIds: allIds.filter((id) => chosen.includes(id)) })}
      />
      {alone && parties.length > PARTIES_SHOWN_IN_A_ROW && (
        <LinkButton
          icon="checkmark-done"
          label={t('drafts.value.pickAll')}
          onPress={() => onChange({ partyIds: allIds })}
        />
      )}
    </>
  );
}

function MoneyEntry(props: EntryProps) {
  const { entry, alone, picks = [], onChange } = props;
  const { field, value } = useEntryText(props);
  const money = ofKind('money', value);
  return (
    <>
      <MoneyField
        {...field}
        large={alone}
        suffix={CURRENCY_NAMES[entry.currency].sign}
        hint={money && amountInWords(money)}
      />
      <QuickPicks {...props} picks={picks} />
      <CurrencyButton value={entry.currency} onChange={(currency) => onChange({ currency })} />
    </>
  );
}

function IbanEntry(props: EntryProps) {
  const { entry, form, alone, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const { field, value } = useEntryText(props);
  const picks = accountPicks(form.draft);
  const name = { autoCapitalize: 'words', autoCorrect: false, onBlur: form.onBlur } as const;
  return (
    <>
      <TextField
        {...field}
        autoFocus={alone && picks.length === 0}
        placeholder={t('drafts.value.ibanExample')}
        hint={value && t('drafts.value.ibanChecked')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmit={undefined}
      />
      <QuickPicks {...props} picks={picks} />
      {(alone || entry.text + entry.bank + entry.holder !== '') && (
        <FieldRow>
          <TextField
            {...name}
            label={t('drafts.value.bank')}
            value={entry.bank}
            onChange={(bank) => onChange({ bank })}
          />
          <TextField
            {...name}
            label={t('drafts.value.holder')}
            value={entry.holder}
            onChange={(holder) => onChange({ holder })}
            onSubmit={onSubmit}
          />
        </FieldRow>
      )}
    </>
  );
}
