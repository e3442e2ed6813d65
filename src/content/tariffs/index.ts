import { tariff2026 } from './tariff2026';
import { tariff2027 } from './tariff2027';

/** Oldest first. */
export const TARIFFS = [tariff2026, tariff2027] as const;
