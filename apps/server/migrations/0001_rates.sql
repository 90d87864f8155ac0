-- Up Migration

CREATE TABLE official_rates (
  code text NOT NULL CHECK (code IN ('USD_OFF', 'EUR', 'COP', 'CLP')),
  value_date date NOT NULL,
  ves_per_unit numeric NOT NULL CHECK (ves_per_unit > 0),
  -- 'derived' is a peso rate computed from the last known pesos per dollar.
  origin text NOT NULL CHECK (origin IN ('page', 'workbook', 'derived')),
  -- The workbook value that a correction on the page replaced. A workbook cannot restore it.
  superseded_ves_per_unit numeric,
  PRIMARY KEY (code, value_date)
);

CREATE TABLE p2p_samples (
  sampled_at timestamptz PRIMARY KEY,
  source text NOT NULL,
  ask numeric NOT NULL CHECK (ask > 0),
  bid numeric NOT NULL CHECK (bid > 0)
);

CREATE TABLE rate_source_statuses (
  source text PRIMARY KEY,
  last_success_at timestamptz,
  last_failure_at timestamptz,
  last_error text
);
