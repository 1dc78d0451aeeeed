export const INITIAL_SCHEMA = `
CREATE TABLE customers (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  company TEXT,
  street TEXT,
  postcode TEXT,
  city TEXT,
  country TEXT,
  is_archived INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE contact_persons (
  id TEXT PRIMARY KEY NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  role TEXT,
  phone TEXT,
  email TEXT,
  sort_index INTEGER NOT NULL
);
CREATE INDEX contact_persons_by_customer ON contact_persons (customer_id);

CREATE TABLE buildings (
  id TEXT PRIMARY KEY NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers (id),
  name TEXT NOT NULL,
  address TEXT,
  notes TEXT,
  is_archived INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
CREATE INDEX buildings_by_customer ON buildings (customer_id);

CREATE TABLE structure_nodes (
  id TEXT PRIMARY KEY NOT NULL,
  building_id TEXT NOT NULL REFERENCES buildings (id),
  parent_id TEXT REFERENCES structure_nodes (id),
  kind TEXT NOT NULL CHECK (kind IN ('section', 'floor', 'unit', 'room')),
  name TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  is_archived INTEGER NOT NULL DEFAULT 0,
  updated_at TEXT NOT NULL
);
CREATE INDEX structure_nodes_by_building ON structure_nodes (building_id);
CREATE INDEX structure_nodes_by_parent ON structure_nodes (parent_id);

CREATE TABLE measuring_points (
  id TEXT PRIMARY KEY NOT NULL,
  building_id TEXT NOT NULL REFERENCES buildings (id),
  node_id TEXT REFERENCES structure_nodes (id),
  name TEXT NOT NULL,
  quantity TEXT NOT NULL,
  template_id TEXT NOT NULL,
  parameters TEXT NOT NULL DEFAULT '{}',
  target_min REAL,
  target_max REAL,
  unit TEXT NOT NULL,
  notes TEXT,
  sort_index INTEGER NOT NULL,
  is_archived INTEGER NOT NULL DEFAULT 0,
  updated_at TEXT NOT NULL,
  CHECK (target_min <= target_max)
);
CREATE INDEX measuring_points_by_building ON measuring_points (building_id, is_archived);
CREATE INDEX measuring_points_by_node ON measuring_points (node_id);

CREATE TABLE procedure_templates (
  id TEXT NOT NULL,
  version TEXT NOT NULL,
  template TEXT NOT NULL,
  PRIMARY KEY (id, version)
);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('quick', 'planned')),
  customer_id TEXT REFERENCES customers (id),
  building_id TEXT REFERENCES buildings (id),
  technician_name TEXT,
  location TEXT,
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'in_progress', 'signing', 'finished')),
  current_job_point_id TEXT,
  revision INTEGER NOT NULL DEFAULT 1,
  report_number TEXT,
  signed_header TEXT,
  pdf_path TEXT,
  search_text TEXT NOT NULL DEFAULT '',
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  started_at TEXT,
  finished_at TEXT
);
CREATE INDEX jobs_by_customer ON jobs (customer_id, status, finished_at, id);
CREATE INDEX jobs_by_building ON jobs (building_id, status, finished_at, id);
CREATE INDEX jobs_by_status ON jobs (status, finished_at, id);
CREATE INDEX jobs_by_update ON jobs (updated_at, id);

CREATE TABLE job_points (
  id TEXT PRIMARY KEY NOT NULL,
  job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  point_id TEXT REFERENCES measuring_points (id),
  name TEXT NOT NULL,
  location_path TEXT NOT NULL DEFAULT '[]',
  sort_index INTEGER NOT NULL,
  quantity TEXT NOT NULL,
  unit TEXT NOT NULL,
  target_min REAL,
  target_max REAL,
  template_id TEXT NOT NULL,
  template_version TEXT NOT NULL,
  parameters TEXT NOT NULL DEFAULT '{}',
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'skipped')),
  skip_reason TEXT,
  result TEXT NOT NULL DEFAULT 'none' CHECK (result IN ('pass', 'fail', 'none')),
  is_incomplete INTEGER NOT NULL DEFAULT 0,
  CHECK (target_min <= target_max),
  FOREIGN KEY (template_id, template_version) REFERENCES procedure_templates (id, version)
);
CREATE INDEX job_points_by_order ON job_points (job_id, sort_index);
CREATE INDEX job_points_by_outcome ON job_points (job_id, status, result, is_incomplete);
CREATE INDEX job_points_by_point ON job_points (point_id);

CREATE TABLE attempts (
  id TEXT PRIMARY KEY NOT NULL,
  job_point_id TEXT NOT NULL REFERENCES job_points (id) ON DELETE CASCADE,
  attempt_number INTEGER NOT NULL,
  step_index INTEGER NOT NULL DEFAULT 0,
  step_answers TEXT NOT NULL DEFAULT '{}',
  parameters TEXT NOT NULL DEFAULT '{}',
  zero_offsets TEXT NOT NULL DEFAULT '{}',
  is_ended_as_failed INTEGER NOT NULL DEFAULT 0,
  evaluation TEXT,
  started_at TEXT NOT NULL,
  finished_at TEXT,
  UNIQUE (job_point_id, attempt_number)
);

CREATE TABLE recordings (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
  step_id TEXT NOT NULL,
  channel_id TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('sensor', 'manual', 'simulated')),
  device TEXT,
  unit TEXT NOT NULL,
  planned_duration_ms INTEGER,
  interval_ms INTEGER,
  gaps TEXT NOT NULL DEFAULT '[]',
  statistics TEXT,
  is_partial INTEGER NOT NULL DEFAULT 0,
  chart_image_path TEXT,
  started_at TEXT NOT NULL,
  finished_at TEXT,
  UNIQUE (attempt_id, step_id, channel_id)
);

CREATE TABLE samples (
  recording_id INTEGER NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
  offset_ms INTEGER NOT NULL,
  value REAL NOT NULL,
  PRIMARY KEY (recording_id, offset_ms)
) WITHOUT ROWID;

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  job_point_id TEXT NOT NULL REFERENCES job_points (id) ON DELETE CASCADE,
  file_path TEXT NOT NULL,
  preview_path TEXT NOT NULL,
  taken_at TEXT NOT NULL
);
CREATE INDEX photos_by_job_point ON photos (job_point_id);

CREATE TABLE notes (
  job_point_id TEXT PRIMARY KEY NOT NULL REFERENCES job_points (id) ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (length(text) <= 2000)
);

CREATE TABLE signatures (
  job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('technician', 'customer')),
  signer_name TEXT NOT NULL,
  svg_path TEXT NOT NULL,
  signed_at TEXT NOT NULL,
  PRIMARY KEY (job_id, role)
);

CREATE TABLE sensor_devices (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  profile_id TEXT NOT NULL,
  model TEXT,
  serial_number TEXT,
  battery INTEGER CHECK (battery BETWEEN 0 AND 100),
  calibration_date TEXT,
  last_seen TEXT NOT NULL
);

CREATE TABLE export_runs (
  id TEXT PRIMARY KEY NOT NULL,
  job_ids TEXT NOT NULL,
  total INTEGER NOT NULL,
  done INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL CHECK (status IN ('running', 'cancelled', 'done', 'failed')),
  started_at TEXT NOT NULL
);

CREATE TABLE settings (
  key TEXT PRIMARY KEY NOT NULL,
  json_value TEXT NOT NULL
);
`;
