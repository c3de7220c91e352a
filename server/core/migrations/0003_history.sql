-- A position moves through these three tables in turn, and is always in exactly one.

-- Plain records, as each batch commits them: a row for every bucket of vessels.
CREATE TABLE track_journal (
  id bigint GENERATED ALWAYS AS IDENTITY,
  bucket integer NOT NULL,
  records bytea NOT NULL
) WITH (toast_tuple_target = 8160);
ALTER TABLE track_journal ALTER records SET STORAGE EXTERNAL;
CREATE INDEX ON track_journal (bucket);

-- Packed parts of a vessel's day. Days are UTC, counted from 1970.
CREATE TABLE track_pieces (
  vessel_key integer NOT NULL,
  day integer NOT NULL,
  points bytea NOT NULL
);
CREATE INDEX ON track_pieces (vessel_key, day);

-- A vessel's whole day, packed. A partition holds a week.
CREATE TABLE track_days (
  vessel_key integer NOT NULL,
  day integer NOT NULL,
  points bytea NOT NULL,
  PRIMARY KEY (vessel_key, day)
) PARTITION BY RANGE (day);
ALTER TABLE track_days ALTER points SET STORAGE EXTERNAL;

-- Attaching a partition, unlike creating it in place, does not block readers.
CREATE FUNCTION ensure_track_week(week integer) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  name text := 'track_week_' || week;
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('track weeks'));
  IF NOT EXISTS (SELECT FROM pg_tables WHERE schemaname = current_schema AND tablename = name) THEN
    EXECUTE format('CREATE TABLE %I (LIKE track_days INCLUDING ALL)', name);
    EXECUTE format(
      'ALTER TABLE track_days ATTACH PARTITION %I FOR VALUES FROM (%s) TO (%s)',
      name, week * 7, week * 7 + 7
    );
  END IF;
END $$;
