import { isSameData } from './isSameData';

/** The fields of `now` that are not as they were. */
export function changedFields<T extends object>(now: T, earlier: T): Partial<T> {
  const changed = Object.entries(now).filter(([name, value]) => !isSameData(value, earlier[name as keyof T]));
  return Object.fromEntries(changed) as Partial<T>;
}
