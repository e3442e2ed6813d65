import { fold } from '../../domain/turkishText';
import { ofKind, textIn, type Fraction, type Item } from '../../domain/value';

interface SharedAsset {
  name: string;
  shares: Fraction[];
}

/**
 * The shares of a list, by the asset that `column` names; with no column, all are shares of one asset. The name is
 * free text, so its case, accents and spacing may differ from row to row.
 */
export function sharedAssets(rows: readonly Item[], column?: string): SharedAsset[] {
  const assets = new Map<string, SharedAsset>();
  for (const row of rows) {
    const name = (column && textIn(row[column])) ?? '';
    const asset = assets.get(fold(name)) ?? { name, shares: [] };
    const share = ofKind('share', row.share)?.share;
    if (share) asset.shares.push(share);
    assets.set(fold(name), asset);
  }
  return [...assets.values()];
}
