import type { RenderedRecord } from '../../documents/records/renderRecord';
import type { Draft } from '../drafts/loadDraft';

/** For any draft but the agreement's: `recordKind` has rendered it. */
export function recordIn({ rendered }: Draft): RenderedRecord {
  return rendered as RenderedRecord;
}
