const PROFILE_REFERENCE = 'REFERENCES HouseholdProfile (id) ON DELETE CASCADE';

/** Schema version 1. Amounts are whole won; a NULL amount is unknown and a NULL answer was not given. */
export const INITIAL_SCHEMA = `
CREATE TABLE HouseholdProfile (
  id TEXT PRIMARY KEY NOT NULL,
  label TEXT NOT NULL,
  householdSize INTEGER NOT NULL,
  regionClass TEXT NOT NULL,
  place TEXT NOT NULL,
  tenure TEXT NOT NULL,
  flags TEXT NOT NULL,
  childrenUnder18 INTEGER,
  nobodyCanWork INTEGER,
  applicationDate TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE IncomeEntry (
  profileId TEXT PRIMARY KEY NOT NULL ${PROFILE_REFERENCE},
  privateTransfer INTEGER,
  privateTransferIsRegular INTEGER,
  propertyIncome INTEGER,
  medicalCosts INTEGER,
  pensionContribution INTEGER,
  tuition INTEGER
);

CREATE TABLE Earner (
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  position INTEGER NOT NULL,
  earnerGroups TEXT NOT NULL,
  earned INTEGER,
  business INTEGER,
  PRIMARY KEY (profileId, position)
);

CREATE TABLE PublicTransfer (
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  amount INTEGER,
  PRIMARY KEY (profileId, position)
);

CREATE TABLE AssetEntry (
  profileId TEXT PRIMARY KEY NOT NULL ${PROFILE_REFERENCE},
  housing INTEGER,
  deposit INTEGER,
  monthlyRent INTEGER,
  financial INTEGER,
  longTermSavings INTEGER,
  other INTEGER,
  debts INTEGER
);

CREATE TABLE Vehicle (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  position INTEGER NOT NULL,
  cc INTEGER NOT NULL,
  valueKrw INTEGER,
  modelYear INTEGER NOT NULL,
  purpose TEXT NOT NULL,
  body TEXT NOT NULL,
  electricSize TEXT,
  firstRegistrationYear INTEGER,
  seats INTEGER,
  UNIQUE (profileId, position)
);

CREATE TABLE ObligationAnswers (
  profileId TEXT PRIMARY KEY NOT NULL ${PROFILE_REFERENCE},
  hasObligor INTEGER NOT NULL,
  obligorBand TEXT NOT NULL,
  obligorHouseholdSize INTEGER NOT NULL,
  medicalExemptions TEXT NOT NULL,
  specialCircumstance INTEGER NOT NULL
);

CREATE TABLE CalcResult (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  rulesVersion TEXT NOT NULL,
  stale INTEGER NOT NULL DEFAULT 0,
  createdAt TEXT NOT NULL,
  recognizedIncome INTEGER NOT NULL,
  components TEXT NOT NULL,
  benefitStatuses TEXT NOT NULL,
  details TEXT NOT NULL
);
CREATE INDEX CalcResultByProfile ON CalcResult (profileId, sequence, stale, rulesVersion);

CREATE TABLE ChecklistItem (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  docKey TEXT NOT NULL,
  title TEXT NOT NULL,
  checked INTEGER NOT NULL,
  UNIQUE (profileId, docKey)
);

CREATE TABLE ChecklistFlag (
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  flag TEXT NOT NULL,
  enabled INTEGER NOT NULL,
  PRIMARY KEY (profileId, flag)
);

CREATE TABLE RejectionCase (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL ${PROFILE_REFERENCE},
  noticeDate TEXT NOT NULL,
  decisionDate TEXT,
  benefit TEXT,
  noticeCategory TEXT,
  stale INTEGER NOT NULL DEFAULT 0,
  closed INTEGER NOT NULL DEFAULT 0,
  causes TEXT NOT NULL,
  review TEXT NOT NULL,
  appealText TEXT
);
CREATE INDEX RejectionCaseByProfile ON RejectionCase (profileId, closed, noticeDate);

CREATE TABLE ProfileDraft (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT ${PROFILE_REFERENCE},
  stepIndex INTEGER NOT NULL,
  formValues TEXT NOT NULL
);
`;
