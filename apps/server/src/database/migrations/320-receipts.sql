-- Signs the receipts that devices keep with their accepted changes. Made here, so that every later backup has it.
insert into server_settings values ('receipt_key', gen_random_uuid()::text || gen_random_uuid()::text);
