import type { HourlyRates, Tariff } from '../../domain/fees/tariff';

const PROPERTY: HourlyRates = {
  eachOfTwo: 1_170_00,
  from3To5: 2_540_00,
  from6To10: 2_640_00,
  from11: 2_740_00,
};
const OTHER: HourlyRates = { eachOfTwo: 1_000_00, from3To5: 2_200_00, from6To10: 2_300_00, from11: 2_400_00 };

/** 2026 Yılı Arabuluculuk Asgari Ücret Tarifesi. Sums are kuruş: `9_000_00` is 9.000,00 TL. */
export const tariff2026: Tariff = {
  year: 2026,
  effectiveFrom: '2026-01-01',
  gazette: { day: '2025-12-26', number: 33119 },
  articles: {
    equalShares: '3/1',
    timeFeeForEachMediator: '3/2',
    bracketsForSeveralMediators: '3/3',
    nonMonetary: '7/1',
    monetary: '7/2',
    noAgreement: '7/3',
    serial: '7/4',
    rentBases: '7/5',
    floor: '7/6, 7/7',
    tariffInForce: '10',
  },
  time: {
    model: 'hourlyByType',
    hourlyByType: {
      labour: { eachOfTwo: 1_130_00, from3To5: 2_460_00, from6To10: 2_560_00, from11: 2_660_00 },
      commercial: { eachOfTwo: 1_500_00, from3To5: 3_200_00, from6To10: 3_300_00, from11: 3_400_00 },
      rent: PROPERTY,
      coownership: PROPERTY,
      consumer: OTHER,
      family: OTHER,
      agricultural: OTHER,
      other: OTHER,
    },
  },
  brackets: [
    { width: 600_000_00, rateBp: 600, severalMediatorsRateBp: 900 },
    { width: 960_000_00, rateBp: 500, severalMediatorsRateBp: 750 },
    { width: 1_560_000_00, rateBp: 400, severalMediatorsRateBp: 600 },
    { width: 3_120_000_00, rateBp: 300, severalMediatorsRateBp: 450 },
    { width: 9_360_000_00, rateBp: 200, severalMediatorsRateBp: 300 },
    { width: 12_480_000_00, rateBp: 150, severalMediatorsRateBp: 250 },
    { width: 24_960_000_00, rateBp: 100, severalMediatorsRateBp: 150 },
    { width: null, rateBp: 50, severalMediatorsRateBp: 100 },
  ],
  floor: { usual: 9_000_00, commercial: 13_000_00, coownership: 13_000_00 },
  serial: { usual: 6_000_00, commercial: 7_500_00 },
  consumerCap: 2_000_00,
  taxes: { vatBp: 2000, withholdingBp: 2000, stampDutyPer100000: 948 },
};
