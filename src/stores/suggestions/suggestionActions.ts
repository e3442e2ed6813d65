import type { Suggestion } from '../../db/suggestionList';
import { suggestionMarks } from '../../db/suggestionMarks';
import { wordingKeysOfGroup } from '../../db/wordings';
import { derivedId } from '../../domain/row';
import type { SuggestionMark } from '../../domain/suggestions/learnedClause';
import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import type { DraftActions } from '../drafts/draftStore';
import { showToast } from '../toastStore';
import { suggestionEdit } from './suggestionEdit';

type MarkKind = SuggestionMark['kind'];

const markId = (kind: MarkKind, wordingKey: string) => derivedId('suggestion', kind, wordingKey);

function mark({ db, services }: AppCore, kind: MarkKind, wordingKeys: string[]): Promise<void> {
  const markedAt = services.clock.now().toISOString();
  return db.write(async (transaction) => {
    for (const wordingKey of wordingKeys)
      await transaction.save(suggestionMarks, { id: markId(kind, wordingKey), wordingKey, kind, markedAt });
  });
}

async function hide(app: AppCore, kind: MarkKind, wordingKeys: string[]): Promise<void> {
  await mark(app, kind, wordingKeys);
  const undo = () =>
    app.db.write(async (transaction) => {
      for (const wordingKey of wordingKeys)
        await transaction.remove(suggestionMarks, markId(kind, wordingKey));
    });
  showToast(app, { message: i18n.t('suggestions.hidden'), undo });
}

export function hideWording(app: AppCore, { wordingKey }: Pick<Suggestion, 'wordingKey'>): Promise<void> {
  return hide(app, 'hiddenWording', [wordingKey]);
}

/** Marks every wording of the group, so that it stays hidden whichever of its files are trashed. */
export async function hideGroupOf(
  app: AppCore,
  { wordingKey }: Pick<Suggestion, 'wordingKey'>,
): Promise<void> {
  await hide(app, 'hiddenGroup', await wordingKeysOfGroup(app.db, wordingKey));
}

export async function addSuggestion(
  app: AppCore,
  draft: DraftActions,
  suggestion: Suggestion,
): Promise<void> {
  await draft.edit((current) => suggestionEdit(current, suggestion, app.services.random.uuid()));
  await mark(app, 'used', [suggestion.wordingKey]);
}
