import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsCramped } from './useIsCramped';

/** The tile that leads a row. It gives its room to the words when they are large. */
export function RowTile({ icon, tone }: { icon: IconName; tone?: Tone }) {
  return useIsCramped() ? null : <IconTile icon={icon} tone={tone} />;
}
