-- A phone’s database as the first release left it. Never edit it.
CREATE TABLE outbox_items (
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
insert into outbox_items values (1, '1e33c6da-6dfb-4f13-9e41-5c7e84a36bb4', 'person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'punch', 'refused', null, '5c234c1c-6ea5-450b-8094-eced19397fd0', 1806922830000, '{"lat":-23.5662,"lng":-46.6861,"address":"Rua das Flores, 100","accuracyM":10,"id":"1e33c6da-6dfb-4f13-9e41-5c7e84a36bb4","at":"2027-04-05T11:00:30.000Z","method":"gps","employeeId":"5c234c1c-6ea5-450b-8094-eced19397fd0","clockWentBack":false,"fromBrowser":false}', 1, '{"code":"punch_already_recorded","message":"Punch already recorded"}', null, null);
insert into outbox_items values (2, '8790b389-bf2d-4b7a-8873-82c94ba728d5', 'person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'punch', 'waiting', null, '5c234c1c-6ea5-450b-8094-eced19397fd0', 1806926400000, '{"lat":-23.5662,"lng":-46.6861,"address":"Rua das Flores, 100","accuracyM":10,"id":"8790b389-bf2d-4b7a-8873-82c94ba728d5","at":"2027-04-05T12:00:00.000Z","method":"gps","employeeId":"5c234c1c-6ea5-450b-8094-eced19397fd0","photoFileId":"8ecc33b6-590b-4c54-a2af-02ac94c72ae7","clockWentBack":false,"fromBrowser":false}', 1, '{"code":"unreachable","message":"Network Error"}', null, null);
insert into outbox_items values (3, '8ecc33b6-590b-4c54-a2af-02ac94c72ae7', 'person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'photo', 'held', '8790b389-bf2d-4b7a-8873-82c94ba728d5', null, 1806926400000, 'null', 0, null, null, null);
insert into outbox_items values (4, '86b60979-c18f-4ff7-8175-7f9bc5d474e4', 'person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'request', 'held', null, null, 1806926400000, '{"id":"86b60979-c18f-4ff7-8175-7f9bc5d474e4","type":"absence","date":"2027-04-06","times":[],"annulPunchIds":[],"reasonCode":"medical","text":"Consulta marcada para amanhã.","docFileId":"d5ae4c74-af15-4294-9269-32034e3468fa"}', 0, null, null, null);
insert into outbox_items values (5, 'd5ae4c74-af15-4294-9269-32034e3468fa', 'person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'document', 'waiting', '86b60979-c18f-4ff7-8175-7f9bc5d474e4', null, 1806926400000, 'null', 1, '{"code":"unreachable","message":"Network Error"}', null, null);
CREATE TABLE outbox_files (id text primary key, content_type text not null, base64 text not null);
insert into outbox_files values ('8ecc33b6-590b-4c54-a2af-02ac94c72ae7', 'image/jpeg', '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z');
insert into outbox_files values ('d5ae4c74-af15-4294-9269-32034e3468fa', 'application/pdf', 'JVBERi0xLjQKMSAwIG9iajw8L1R5cGUvQ2F0YWxvZz4+ZW5kb2JqCnRyYWlsZXI8PC9Sb290IDEgMCBSPj4KJSVFT0YK');
CREATE TABLE outbox_counts (
    owner text not null,
    kind text not null,
    state text not null,
    count integer not null,
    primary key (owner, kind, state)
  ) without rowid;
insert into outbox_counts values ('person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'document', 'waiting', 1);
insert into outbox_counts values ('person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'photo', 'held', 1);
insert into outbox_counts values ('person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'punch', 'refused', 1);
insert into outbox_counts values ('person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'punch', 'waiting', 1);
insert into outbox_counts values ('person:910f9f60-1bcc-40b1-a951-f0112613aafb:48e93ca9-4180-4864-b983-7a91df48b04e', 'request', 'held', 1);
CREATE TABLE snapshots (
    owner text not null,
    name text not null,
    json text not null,
    primary key (owner, name)
  );
CREATE TABLE punch_counters (owner text primary key, value integer not null);
CREATE TABLE pin_tries (holder_id text primary key, tries integer not null, last_at integer not null);
CREATE INDEX outbox_queue on outbox_items (owner, kind, state, seq);
CREATE INDEX outbox_punch_times on outbox_items (employee_id, at) where employee_id is not null;
CREATE INDEX outbox_attachments on outbox_items (record_id) where record_id is not null;
CREATE INDEX outbox_sent on outbox_items (sent_at) where sent_at is not null;
CREATE TRIGGER outbox_added after insert on outbox_items begin
    insert into outbox_counts values (new.owner, new.kind, new.state, 1)
      on conflict do update set count = count + 1;
  end;
CREATE TRIGGER outbox_moved after update of state on outbox_items begin
    update outbox_counts set count = count - 1
      where owner = old.owner and kind = old.kind and state = old.state;
    insert into outbox_counts values (new.owner, new.kind, new.state, 1)
      on conflict do update set count = count + 1;
  end;
CREATE TRIGGER outbox_removed after delete on outbox_items begin
    update outbox_counts set count = count - 1
      where owner = old.owner and kind = old.kind and state = old.state;
    delete from outbox_files where id = old.id;
  end;
pragma user_version = 3;
