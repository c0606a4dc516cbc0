-- Up Migration

-- What phones have shared. The audio is UPLOAD_DIR/<file>.pcm.
CREATE TABLE uploads (
  remote_key uuid PRIMARY KEY,
  install_id uuid NOT NULL,
  recognised_text text NOT NULL,
  passages jsonb NOT NULL,
  phone_model text NOT NULL,
  file uuid NOT NULL UNIQUE,
  bytes bigint NOT NULL
);
CREATE INDEX ON uploads (install_id);

-- Every audio file that no upload owns: one still arriving, or one to be removed.
-- A file is listed here before it is created and until it is gone, so a crash can't lose track of it.
CREATE TABLE loose_files (
  file uuid PRIMARY KEY,
  install_id uuid NOT NULL,
  -- The advisory lock of the instance that is writing it.
  writer bigint,
  -- Its share of the install's allowance. Null once it may no longer become an upload.
  reserved_bytes bigint
);
CREATE INDEX ON loose_files (install_id);

-- Recent deletions, which refuse the uploads that began before them.
CREATE TABLE deletions (
  install_hash bytea PRIMARY KEY,
  deleted_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE deletions, loose_files, uploads;
