-- The built-in ports and their approximate areas ship with the server. These tables add to them.
CREATE TABLE imported_ports (
  -- A row under a built-in port's code only adds its aliases.
  locode text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  country text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  rank smallint NOT NULL,
  parent_locode text,
  alias_codes text[] NOT NULL,
  alias_names text[] NOT NULL
);

CREATE TABLE port_areas (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  locode text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('berth', 'anchorage', 'mixed')),
  source text NOT NULL CHECK (source IN ('imported', 'learned')),
  name text,
  -- Importing a file of the same name again replaces its areas in the ports that it names.
  file_name text,
  geometry jsonb NOT NULL
);
