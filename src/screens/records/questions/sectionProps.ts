import type { RenderedRecord } from '../../../documents/records/renderRecord';
import type { DraftActions } from '../../../stores/drafts/draftStore';

export interface SectionProps {
  record: RenderedRecord;
  actions: DraftActions;
}
