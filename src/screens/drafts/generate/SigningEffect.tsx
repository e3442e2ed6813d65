import { Notice } from '../../../components/Notice';
import type { Draft } from '../../../stores/drafts/loadDraft';

export function SigningEffect({ draft: { kind, rendered } }: { draft: Draft }) {
  const effect = kind.signingEffect?.(rendered);
  return effect ? <Notice tone="blue" icon="ribbon" text={effect} /> : null;
}
