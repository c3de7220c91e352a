CREATE TABLE media (
  key uuid PRIMARY KEY,
  -- A row without a team can be read by nobody, and stays only until its files are removed.
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  file_name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  is_photo boolean NOT NULL,
  -- How many notes and documents hold it.
  uses integer NOT NULL DEFAULT 0,
  uploaded_at timestamptz NOT NULL
);
CREATE INDEX ON media (team_id);
CREATE INDEX ON media (uploaded_at) WHERE uses = 0;

CREATE TABLE notes (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  subject_type text NOT NULL CHECK (subject_type IN ('vessel', 'port', 'list')),
  subject_id text COLLATE "C" NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  photo_keys uuid[] NOT NULL,
  task_id uuid,
  task_title text,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  edited_at timestamptz,
  -- A deleted note keeps an emptied row, so that a late retry cannot bring it back.
  deleted_at timestamptz,
  PRIMARY KEY (team_id, id)
);
CREATE INDEX ON notes (team_id, position) WHERE deleted_at IS NULL;
CREATE INDEX ON notes (subject_id, subject_type, team_id, position) WHERE deleted_at IS NULL;
CREATE INDEX ON notes (task_id) WHERE task_id IS NOT NULL;

-- Counts changes to a team's work on a subject, so that devices know which saved copies are old.
CREATE TABLE subject_revisions (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  subject_id text COLLATE "C" NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (team_id, subject_id)
);
