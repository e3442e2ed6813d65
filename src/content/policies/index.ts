import type { Policy } from './policy';
import { privacyNotice } from './privacyNotice';
import { termsOfUse } from './termsOfUse';

export const POLICY_KEYS = ['termsOfUse', 'privacyNotice'] as const;
export type PolicyKey = (typeof POLICY_KEYS)[number];

export const POLICIES: Record<PolicyKey, Policy> = { termsOfUse, privacyNotice };
