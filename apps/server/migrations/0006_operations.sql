-- Up Migration

CREATE TABLE bulletins (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  area_code text NOT NULL,
  date date NOT NULL,
  text text NOT NULL,
  source text NOT NULL,
  published_at timestamptz NOT NULL,
  valid_from timestamptz NOT NULL,
  valid_until timestamptz NOT NULL CHECK (valid_until > valid_from)
);
CREATE INDEX ON bulletins (valid_until);
CREATE INDEX ON bulletins (area_code, id);

CREATE TABLE bulletin_stations (
  bulletin_id bigint NOT NULL REFERENCES bulletins ON DELETE CASCADE,
  station_id bigint NOT NULL REFERENCES stations ON DELETE CASCADE,
  fuels text[] NOT NULL,
  PRIMARY KEY (bulletin_id, station_id)
);

ALTER TABLE plate_schedules ADD COLUMN bulletin_id bigint UNIQUE REFERENCES bulletins ON DELETE CASCADE;

ALTER TABLE official_rates
  ADD COLUMN entered_at timestamptz,
  DROP CONSTRAINT official_rates_origin_check,
  ADD CHECK (origin IN ('page', 'workbook', 'derived', 'manual')),
  ADD CHECK ((origin = 'manual') = (entered_at IS NOT NULL));

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- An operator's email, or 'cli'. Not a foreign key, so that it outlives the account.
  actor text NOT NULL,
  action text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
