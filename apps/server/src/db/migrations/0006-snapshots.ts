export const snapshotsMigration = `
create table snapshots (
  company_id uuid not null,
  project_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('ar', '3d', 'photo')),
  image_path text not null,
  thumbnail_path text not null,
  lidar boolean not null,
  design_hash text check ((design_hash is null) = (kind = 'photo')),
  created_at timestamptz not null,
  -- The row stays, so that a resent upload does not bring a deleted picture back.
  deleted_at timestamptz,
  primary key (company_id, project_id, id),
  unique (company_id, image_path),
  foreign key (company_id, project_id) references projects on delete cascade
);
call isolate_by_company('snapshots');

-- A trigger, so that the files also go when the row's project or company is deleted.
create function remove_snapshot_files() returns trigger language plpgsql as $$
begin
  perform enqueue_job('remove_snapshot_files', json_build_object(
    'companyId', old.company_id, 'imagePath', old.image_path, 'thumbnailPath', old.thumbnail_path
  ), null);
  return null;
end $$;
create trigger remove_snapshot_files after update of deleted_at or delete on snapshots
  for each row when (old.deleted_at is null) execute function remove_snapshot_files();
`;
