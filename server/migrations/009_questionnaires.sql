CREATE TABLE questionnaires (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  is_survey boolean NOT NULL,
  questions jsonb NOT NULL,
  opens_at timestamptz(3) NOT NULL,
  closes_at timestamptz(3),
  are_results_published boolean NOT NULL DEFAULT false,
  response_count integer NOT NULL DEFAULT 0,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON questionnaires (project_id, created_at, id);

-- A draft stays on the phone, so every row is a submitted response. Rows are never updated.
CREATE TABLE responses (
  id uuid PRIMARY KEY,
  questionnaire_id uuid NOT NULL REFERENCES questionnaires,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answers jsonb NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  photo_keys uuid[] NOT NULL,
  completed_at timestamptz(3) NOT NULL,
  submitted_at timestamptz(3) NOT NULL
);
CREATE INDEX ON responses (questionnaire_id, completed_at, id);
CREATE INDEX ON responses (user_id, questionnaire_id, completed_at, id);

-- One row for each chosen option or scale value. The row whose value is JSON null counts the
-- responses that answer the question at all.
CREATE TABLE answer_totals (
  questionnaire_id uuid NOT NULL REFERENCES questionnaires ON DELETE CASCADE,
  question_id uuid NOT NULL,
  value jsonb NOT NULL,
  response_count integer NOT NULL,
  PRIMARY KEY (questionnaire_id, question_id, value)
);

-- A trigger keeps the counts right when erasing an account cascades to its responses.
CREATE FUNCTION update_response_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  response responses := CASE TG_OP WHEN 'INSERT' THEN NEW ELSE OLD END;
  delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  question_list jsonb;
BEGIN
  UPDATE questionnaires SET response_count = response_count + delta
  WHERE id = response.questionnaire_id
  RETURNING questions INTO question_list;

  INSERT INTO answer_totals (questionnaire_id, question_id, value, response_count)
  SELECT response.questionnaire_id, question.id, counted.value, delta
  FROM jsonb_to_recordset(question_list) AS question (id uuid, kind text)
  JOIN jsonb_each(response.answers) AS answer ON answer.key = question.id::text
  CROSS JOIN LATERAL (
    SELECT 'null'::jsonb
    UNION ALL SELECT answer.value WHERE question.kind IN ('single', 'scale')
    UNION ALL SELECT jsonb_array_elements(answer.value) WHERE question.kind = 'multi'
  ) AS counted (value)
  ON CONFLICT (questionnaire_id, question_id, value)
    DO UPDATE SET response_count = answer_totals.response_count + delta;

  RETURN NULL;
END $$;

CREATE TRIGGER update_response_totals AFTER INSERT OR DELETE ON responses
  FOR EACH ROW EXECUTE FUNCTION update_response_totals();
