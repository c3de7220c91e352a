-- A ship heard under a new MMSI may turn out to be a known hull. The teams' work moves with her.
CREATE FUNCTION move_field_work() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_id text COLLATE "C" := 'v' || NEW.key;
  hull_id text COLLATE "C" := 'v' || NEW.merged_into;
BEGIN
  UPDATE notes SET subject_id = hull_id WHERE subject_id = old_id AND deleted_at IS NULL;
  UPDATE documents SET subject_id = hull_id WHERE subject_id = old_id;
  UPDATE contacts SET subject_id = hull_id WHERE subject_id = old_id;
  UPDATE tasks SET vessel_id = hull_id WHERE vessel_id = old_id;
  INSERT INTO subject_revisions AS known (team_id, subject_id)
    SELECT team_id, hull_id FROM subject_revisions WHERE subject_id = old_id
    ON CONFLICT (team_id, subject_id) DO UPDATE SET revision = known.revision + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER field_work_follows_hull AFTER UPDATE OF merged_into ON vessels FOR EACH ROW
  WHEN (NEW.merged_into IS NOT NULL AND NEW.merged_into IS DISTINCT FROM OLD.merged_into)
  EXECUTE FUNCTION move_field_work();
