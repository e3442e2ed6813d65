export const FEES = `
  CREATE TABLE feeCalculations (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, fileId TEXT NOT NULL, data TEXT NOT NULL);
  CREATE INDEX feeCalculationsByFile ON feeCalculations (fileId);

  CREATE TABLE feePayments (id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, fileId TEXT NOT NULL, data TEXT NOT NULL);
  CREATE INDEX feePaymentsByFile ON feePayments (fileId);
`;
