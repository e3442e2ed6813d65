import type { IconName } from '../../components/Icon';
import type { Outcome } from '../../domain/caseFile';
import type { Tone } from '../../theme/palettes';

export const OUTCOME_LOOKS: Record<Outcome, { icon: IconName; tone: Tone }> = {
  agreement: { icon: 'checkmark-circle', tone: 'green' },
  partialAgreement: { icon: 'contrast', tone: 'amber' },
  noAgreement: { icon: 'close-circle', tone: 'red' },
  withdrawal: { icon: 'arrow-undo', tone: 'brand' },
  lackOfAuthority: { icon: 'location', tone: 'violet' },
};
