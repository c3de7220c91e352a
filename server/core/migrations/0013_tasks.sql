CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- Says which of the next two is its subject. With both, it is due when she reaches the port.
  subject_type text NOT NULL CHECK (subject_type IN ('vessel', 'port')),
  vessel_id text COLLATE "C",
  locode text COLLATE "C",
  due_at timestamptz,
  -- A visit that had ended by this time is not the one that the task waits for.
  planned_at timestamptz NOT NULL,
  title text NOT NULL,
  assignee_id uuid,
  created_by uuid NOT NULL REFERENCES users,
  completed_at timestamptz,
  completed_by uuid REFERENCES users,
  CHECK (num_nonnulls(vessel_id, locode, due_at) = 2),
  FOREIGN KEY (team_id, assignee_id) REFERENCES members ON DELETE SET NULL (assignee_id)
);
CREATE INDEX ON tasks (team_id, completed_at, id);
CREATE INDEX ON tasks (vessel_id);
CREATE INDEX ON tasks (locode);
