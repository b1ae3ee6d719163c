export const snapshotTable = `
  create table snapshots (
    owner text not null,
    name text not null,
    json text not null,
    primary key (owner, name)
  );
`;
