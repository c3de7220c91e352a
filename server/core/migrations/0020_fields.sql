CREATE TABLE fields (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('vessel', 'port')),
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'choice')),
  choices text[] NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON fields (team_id, position);

CREATE TABLE field_values (
  field_id uuid NOT NULL REFERENCES fields ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- A vessel's id or a port's locode.
  subject_id text COLLATE "C" NOT NULL,
  value jsonb NOT NULL,
  -- Text as searches compare it.
  folded text,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (field_id, subject_id)
);
CREATE INDEX ON field_values (team_id, subject_id);
