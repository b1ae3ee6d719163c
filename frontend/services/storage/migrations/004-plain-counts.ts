export const dropOutboxCounts = `
  drop trigger outbox_added;
  drop trigger outbox_moved;
  drop trigger outbox_removed;
  drop table outbox_counts;

  create trigger outbox_file_removed after delete on outbox_items begin
    delete from outbox_files where id = old.id;
  end;
`;
