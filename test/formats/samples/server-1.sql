SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.ai_usage (
    user_id uuid NOT NULL,
    local_date date NOT NULL,
    calls integer NOT NULL
);
CREATE TABLE public.deleted_tokens (
    token_hash bytea NOT NULL
);
CREATE TABLE public.email_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    tries_left integer NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.key_fingerprints (
    name text NOT NULL,
    fingerprint bytea NOT NULL
);
CREATE TABLE public.passkey_challenges (
    challenge text NOT NULL,
    user_id uuid,
    expires_at bigint NOT NULL
);
CREATE TABLE public.passkeys (
    id text NOT NULL,
    user_id uuid NOT NULL,
    public_key bytea NOT NULL,
    counter bigint NOT NULL,
    phone_name text,
    created_at bigint NOT NULL
);
CREATE TABLE public.purchases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    platform text NOT NULL,
    platform_tx_id text NOT NULL,
    plan text NOT NULL,
    renewal text NOT NULL,
    expires_at bigint NOT NULL,
    recheck_at bigint
);
CREATE TABLE public.rate_limits (
    key bytea NOT NULL,
    count integer NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash bytea NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    phone_name text,
    created_at bigint NOT NULL,
    last_seen_at bigint NOT NULL
);
CREATE TABLE public.support_tickets (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    sealed_request bytea NOT NULL,
    priority boolean NOT NULL,
    created_at bigint NOT NULL,
    retry_at bigint
);
CREATE TABLE public.sync_pushes (
    user_id uuid NOT NULL,
    "position" bigint NOT NULL,
    token uuid NOT NULL
);
CREATE TABLE public.sync_rows (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    "position" bigint NOT NULL,
    updated_at bigint NOT NULL,
    install_id text NOT NULL,
    sealed_body bytea NOT NULL,
    purge_at bigint
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email_hash bytea,
    sealed_email bytea,
    premium_until bigint,
    created_at bigint NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'c17939542204983a0b6184031140b7b54a11ecd1c136e7e264448b571431bec2', 1799374456619);
INSERT INTO public.ai_usage VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', '2027-01-08', 1);
INSERT INTO public.key_fingerprints VALUES ('HASH_KEY', '\x08783ed4c973fe55559a6ae71a4445a68d124a56678657d79aa7e7429655e4ef');
INSERT INTO public.key_fingerprints VALUES ('ENCRYPTION_KEYS version 1', '\xe42e56fa08e9756337b9475e3a9738b8841b917964d90e156e04447357f5d771');
INSERT INTO public.passkeys VALUES ('tSjxroizkKUZHq9GcqAqdA', 'd1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', '\xa501020326200121582079b6c1f6f2ed5c5e57c12ec52e770cd24e716fabd72ba76992c5c0e43ce8e9ad2258204fb5423ffa29c3b34d7b1acc87d5dd00095cb84027042c18d1ed90022b53e807', 0, 'iPhone 17', 1799374796897);
INSERT INTO public.purchases VALUES ('b055319b-b370-41cd-af91-a7ee7f5ed90e', 'd1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 'ios', 'Sandbox:2094757610397617', 'yearly', 'automatic', 1830910796939, 1799396397016);
INSERT INTO public.rate_limits VALUES ('\xd8d1a6b944b6d196961511125e2c40147a3cc5ff449c6f41b08908c4ca6e9061', 1, 1799378396544);
INSERT INTO public.rate_limits VALUES ('\x5df288918545fee99526dce392cc6ba19cbbb93353a0a93f8e554f8657ad92de', 1, 1799375696550);
INSERT INTO public.rate_limits VALUES ('\x7910df253f833b91fca1b52e15b56eec6878b6905c539a6d733c16591628c444', 1, 1799461196558);
INSERT INTO public.rate_limits VALUES ('\x364fac90ca09ee7d4e800f249d341ccd36fe98e8bbd1ff994edd9d9269c168f4', 2, 1799375696753);
INSERT INTO public.rate_limits VALUES ('\x2395175ce413b37b45938729b0e93972b30ddf3586abd90788794aee8c627c16', 1, 1799378396951);
INSERT INTO public.rate_limits VALUES ('\xdb4e8c7c612172535d5c396ddaa768cd05d2e4a33902c3514398f5004d0b85ef', 1, 1799461197038);
INSERT INTO public.rate_limits VALUES ('\x4b62523ecfee1b9bba4323e0fabd6fd2d146bafeb45ad4b5088a8ee76163326d', 1, 1799396397082);
INSERT INTO public.sessions VALUES ('\x318c8cc448a06a3bfd566e201441408c0b20d4bb3ce6907a9c4ff33dd30b42e1', '690a0e49-0554-4ee7-8b40-80305bce486b', 'd1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 'iPhone 17', 1799374796778, 1799374796778);
INSERT INTO public.support_tickets VALUES ('d72184b7-f22d-4002-b381-2efdcfcb9df2', 'd1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', '\x01b8eae83d577fbbfe5ade4a6020e7b5740403bbd213ff8587148c833ee38335c171b55a032d974da4451ce7af2e46fda1a52e5c440de88810e0c1ad1336b93e784d719c2c54f5ef48a8c209581f432e4eb663', true, 1799374797042, 1799375097042);
INSERT INTO public.sync_pushes VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 1, '0a453c88-e79c-436d-96ad-2437563aa2ca');
INSERT INTO public.sync_pushes VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 2, '84aac48f-f5fe-4ca3-a313-7053c3389d06');
INSERT INTO public.sync_pushes VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 3, '3fbc261e-0c04-4794-9306-80ac164773c3');
INSERT INTO public.sync_rows VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 'setting', 'aiConsent', 1, 1000, 'phone-a', '\x012d880e1b0c40672ad05711bb8c07678de2461a067ea34b8fedeefe1c1a0f0c67f85a070436d55779e67f2949f7f55662d9a6334f3d2c56077b5daccd13577623c689c56da3ef7db936d4b5d0bf73df5883adf4e68ef87b7a806685a5d1407c25d5ec2469b86e9c67bf528a2f6faa64ac9282a5db39cc76555d559cfe9c4a80f8a3c352372bdaec3ae8ece924c97a4e1042e0df01f01fdfe14d797af971b05476032ca8e1528c3a', NULL);
INSERT INTO public.sync_rows VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 'entry', 'f6cb8857-f67c-414f-b344-7c800812613e', 2, 1000, 'phone-a', '\x01f72806d311a961ff195e68259b7fcc81fb18177dff312ec81571002bd74f2f06ef79be7a8edb7dc0260534f1494eb7aaa1a69b4d358f60d0d317cc6393a8e7864861cd611e2809048d05d87d10718ef68124018480a6b8a2a21023b1e7991c240c557dae529e2fd7b0ed386e821ea14830f467e33f2f8842cc2ac19ed3f8a88ecff7080c2adcd08f0062c068a1981f0dee1d4a93ad7067baa28d69afb4d111efb54e77049f7a637ef716f7fdacb0ec1e105eb30dcdad2f940f3aeedc1a587a791f3048c26ff219122fc1c9da552649fdc67a8673a1f27452ab1bc294741252f874c852309cb32d473179310313c772fadf2556e1bc564c5d2810494bd070e2fd78aa5ab48fa29e0447bd8c4a1a8520a6060227922db3e592bda282b1ed041f6d9dc28ef698890cec58a2dbddbe96aba5a8dbce612652d965b8d2c340e5f9383740469e71c4da75d3aaba762f8894873913d1', NULL);
INSERT INTO public.sync_rows VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', 'entry', '322c8d2a-a96c-4e66-8f7d-28136dfe195a', 3, 1001, 'phone-a', '\x01d24ec3e0023fa1a2d95ff681789696d220aa57fefebe1612b5cec54907b27d1454d89f6dc7c24c7046526e1b463be3ed15b724efe96141169451e3352dc470259e62e80c5a593b828d40d7ac07eb1d53a92930a5cb9acf8c47b2ef62931159563369a4a5aa5275a7e18dc75e45b14604590c51d294610342d1207c7892c847d3f8044721ef54dada563b94457df41ab5cb2a345ce9877122d8b60d5925279f0eb1c4ddc2229b4857a94f2a71e24d4ba0af5468', 1801966797140);
INSERT INTO public.users VALUES ('d1f72fb0-5be4-42d7-b4ec-fe3a0af39cb3', '\x647e29dbe979b2d456c0b1d508de4b6a1a6939ecee1435f41044b5ba86b4914c', '\x012649baa07c253c97bc4ce80bad92971f0d26166ccf40aa54fdba66a30e95b2f8d33a18e0b92e84e0f916aa8155652a347632cb12cb5733d746e099051be84be3c7978dce6225feec2a2ea693', 1830910796939, 1799374796771);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_user_id_local_date_pk PRIMARY KEY (user_id, local_date);
ALTER TABLE ONLY public.deleted_tokens
    ADD CONSTRAINT deleted_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.key_fingerprints
    ADD CONSTRAINT key_fingerprints_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_pkey PRIMARY KEY (challenge);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_one_account UNIQUE (platform, platform_tx_id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.support_tickets
    ADD CONSTRAINT support_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_pushes
    ADD CONSTRAINT sync_pushes_key PRIMARY KEY (user_id, "position");
ALTER TABLE ONLY public.sync_rows
    ADD CONSTRAINT sync_rows_key PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_hash_unique UNIQUE (email_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX passkeys_user ON public.passkeys USING btree (user_id);
CREATE INDEX purchases_recheck ON public.purchases USING btree (recheck_at);
CREATE INDEX purchases_user ON public.purchases USING btree (user_id);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX support_tickets_retry ON public.support_tickets USING btree (retry_at);
CREATE INDEX support_tickets_user ON public.support_tickets USING btree (user_id);
CREATE UNIQUE INDEX sync_rows_position ON public.sync_rows USING btree (user_id, "position");
CREATE INDEX sync_rows_purge ON public.sync_rows USING btree (purge_at) WHERE (purge_at IS NOT NULL);
ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.support_tickets
    ADD CONSTRAINT support_tickets_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_pushes
    ADD CONSTRAINT sync_pushes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_rows
    ADD CONSTRAINT sync_rows_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
