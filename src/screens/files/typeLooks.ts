import type { IconName } from '../../components/Icon';
import type { DisputeType } from '../../domain/caseFile';
import type { Tone } from '../../theme/palettes';

export const TYPE_LOOKS: Record<DisputeType, { icon: IconName; tone: Tone }> = {
  rent: { icon: 'home', tone: 'green' },
  labour: { icon: 'briefcase', tone: 'blue' },
  commercial: { icon: 'business', tone: 'violet' },
  consumer: { icon: 'cart', tone: 'amber' },
  coownership: { icon: 'pie-chart', tone: 'brand' },
  family: { icon: 'people', tone: 'brand' },
  agricultural: { icon: 'leaf', tone: 'green' },
  other: { icon: 'folder', tone: 'neutral' },
};
