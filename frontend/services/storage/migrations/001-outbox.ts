export const outboxTables = `
  create table outbox_items (
    seq integer primary key autoincrement,
    id text not null unique,
    owner text not null,
    kind text not null,
    state text not null,
    record_id text,
    employee_id text,
    at integer not null,
    payload text not null,
    attempts integer not null default 0,
    last_error text,
    answer text,
    sent_at integer
  );
  create index outbox_queue on outbox_items (owner, kind, state, seq);
  create index outbox_punch_times on outbox_items (employee_id, at) where employee_id is not null;
  create index outbox_attachments on outbox_items (record_id) where record_id is not null;
  create index outbox_sent on outbox_items (sent_at) where sent_at is not null;

  -- Apart from the items, so that walking the queue reads no photo.
  create table outbox_files (id text primary key, content_type text not null, base64 text not null);

  -- Kept by triggers, so that the length of a full queue is as quick to read as that of an empty one.
  create table outbox_counts (
    owner text not null,
    kind text not null,
    state text not null,
    count integer not null,
    primary key (owner, kind, state)
  ) without rowid;

  create trigger outbox_added after insert on outbox_items begin
    insert into outbox_counts values (new.owner, new.kind, new.state, 1)
      on conflict do update set count = count + 1;
  end;

  create trigger outbox_moved after update of state on outbox_items begin
    update outbox_counts set count = count - 1
      where owner = old.owner and kind = old.kind and state = old.state;
    insert into outbox_counts values (new.owner, new.kind, new.state, 1)
      on conflict do update set count = count + 1;
  end;

  create trigger outbox_removed after delete on outbox_items begin
    update outbox_counts set count = count - 1
      where owner = old.owner and kind = old.kind and state = old.state;
    delete from outbox_files where id = old.id;
  end;
`;
