import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { usePress } from '../../../components/usePress';
import { placeholderOf } from '../../../content/templates/catalogue';
import { clausesUsing } from '../../../documents/draft/renderDraft';
import { isSameData } from '../../../domain/isSameData';
import type { Value } from '../../../domain/value';
import { useApp } from '../../../stores/appCore';
import { finishDictation } from '../../../stores/dictation/dictationStore';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { titleOf } from '../../../stores/drafts/edits';
import { renderedFrom } from '../../../stores/drafts/loadDraft';
import { ItemsInput } from './ItemsInput';
import { ParcelInput } from './ParcelInput';
import { PlanInput } from './PlanInput';
import { SimpleInput } from './SimpleInput';
import { SourceButton } from './SourceButton';
import type { FillingActions, Question } from './useFilling';
import type { InputHandle, InputProps } from './useValueForm';

interface ValueSheetProps {
  question: Question;
  actions: DraftActions;
  filling: FillingActions;
}

/** What the app would fill in, where the mediator has entered something else. */
function overriddenValue({ key, draft }: Question): Value | undefined {
  const { [key]: entered, ...values } = draft.source.values;
  const automatic = entered && renderedFrom(draft, { ...draft.source, values }).rendered.valueOf(key);
  return isSameData(automatic, entered) ? undefined : automatic;
}

function ValueInput(props: InputProps) {
  const placeholder = placeholderOf(props.question.key);
  switch (placeholder.kind) {
    case 'plan':
      return <PlanInput {...props} totalFrom={placeholder.totalFrom} />;
    case 'items':
      return <ItemsInput {...props} columns={placeholder.columns} />;
    case 'parcel':
      return <ParcelInput {...props} several={placeholder.several} />;
    default:
      return <SimpleInput {...props} column={placeholder} />;
  }
}

/** One sheet serves a whole walk through the blanks, so that neither it nor the keyboard goes down between them. */
export const ValueSheet = memo(function ValueSheet({ question, actions, filling }: ValueSheetProps) {
  const { key, draft, walk } = question;
  const { t } = useTranslation();
  const app = useApp();
  const input = useRef<InputHandle>(null);
  const [unanswered, setUnanswered] = useState<Question>();
  const automatic = useMemo(() => overriddenValue(question), [question]);

  const goOn = () => (walk ? filling.walk([...walk.passed, key]) : filling.stop());

  const { press: submit } = usePress(async () => {
    await finishDictation(app);
    if (!(await input.current?.submit())) return app.services.haptics.error();
    // Only "Atla" passes an empty blank, so that a double tap on "Sonraki" misses none.
    if (walk && !(await actions.latest()).rendered.valueOf(key)) return setUnanswered(question);
    await goOn();
  });

  async function skip() {
    await finishDictation(app);
    await input.current?.leave();
    await goOn();
  }

  function close() {
    void input.current?.leave();
    filling.stop();
  }

  async function resume() {
    await actions.refresh();
    if (walk) await filling.walk(walk.passed);
  }

  const [clause] = clausesUsing(key, draft.rendered);
  const position = (walk?.passed.length ?? 0) + 1;
  const goesOn = walk !== undefined && walk.ahead.length > 0;
  const footer = (
    <View style={layout.row}>
      {walk && <Button variant="tinted" label={t('drafts.value.skip')} onPress={skip} />}
      <Button
        label={t(goesOn ? 'drafts.value.next' : 'common.done')}
        trailingIcon={goesOn ? 'arrow-forward' : undefined}
        onPress={submit}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Sheet
      title={placeholderOf(key).label}
      subtitle={clause && (draft.kind.numbered ? `${clause.number}. ${titleOf(clause)}` : clause.title)}
      badge={
        walk && (
          <Pill
            tone="neutral"
            label={t('drafts.value.step', { position, count: position + walk.ahead.length })}
          />
        )
      }
      footer={footer}
      onClose={close}
    >
      {unanswered === question && <Notice text={t('drafts.value.fillOrSkip')} />}
      <ValueInput key={key} ref={input} question={question} actions={actions} onSubmit={submit} />
      <SourceButton question={question} onReturn={resume} />
      {automatic && (
        <LinkButton
          icon="refresh"
          label={t('drafts.value.useAutomatic')}
          onPress={() => input.current?.resetTo(automatic)}
        />
      )}
    </Sheet>
  );
});
