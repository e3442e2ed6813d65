import type { SubTopic } from '../template';
import { instalments } from './instalments';
import { lumpSum } from './lumpSum';
import { paymentDefault } from './paymentDefault';
import { pendingEnforcement } from './pendingEnforcement';
import { pendingSuit } from './pendingSuit';
import { release } from './release';
import { security } from './security';

/** Offered for every type, and printed in this order after the type's own. */
export const sharedSubTopics: readonly SubTopic[] = [
  lumpSum,
  instalments,
  paymentDefault,
  security,
  pendingEnforcement,
  pendingSuit,
  release,
];
