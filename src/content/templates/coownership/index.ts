import type { SubTopic } from '../template';
import { auctionSale } from './auctionSale';
import { condoConversion } from './condoConversion';
import { conversionToShares } from './conversionToShares';
import { estatePartition } from './estatePartition';
import { movablesPartition } from './movablesPartition';
import { occupationAccounts } from './occupationAccounts';
import { partitionInKind } from './partitionInKind';
import { privateSale } from './privateSale';
import { shareBuyout } from './shareBuyout';
import { useArrangement } from './useArrangement';

export const coownershipSubTopics: readonly SubTopic[] = [
  partitionInKind,
  shareBuyout,
  privateSale,
  auctionSale,
  condoConversion,
  estatePartition,
  conversionToShares,
  movablesPartition,
  useArrangement,
  occupationAccounts,
];
