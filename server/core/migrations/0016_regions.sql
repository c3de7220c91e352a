CREATE TABLE regions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  name text NOT NULL,
  geometry jsonb NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  -- A deleted region keeps its row, so that its rules can still name it.
  deleted_at timestamptz
);
CREATE INDEX ON regions (team_id);
