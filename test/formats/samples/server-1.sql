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
CREATE TABLE public.deleted_accounts (
    id_hash bytea NOT NULL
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
    token uuid NOT NULL,
    account_bytes bigint NOT NULL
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '9f6f497c1209fd91990454a1db2ca7980e0b6fbb9d97d6ac974160ea803ae507', 1799376507803);
INSERT INTO public.ai_usage VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', '2027-01-08', 1);
INSERT INTO public.key_fingerprints VALUES ('HASH_KEY', '\x08783ed4c973fe55559a6ae71a4445a68d124a56678657d79aa7e7429655e4ef');
INSERT INTO public.key_fingerprints VALUES ('ENCRYPTION_KEYS version 1', '\xe42e56fa08e9756337b9475e3a9738b8841b917964d90e156e04447357f5d771');
INSERT INTO public.passkeys VALUES ('njMm5LWpN9i0XFyD9LhKkQ', 'a4d89c86-aa01-4727-a399-0437e1320311', '\xa501020326200121582098348d0288c52d0028ccbf587df7c7d412ca45aacef838e56459218855c5b727225820ed75879d46444e4d42d3e4a567144ea75575b813c06712c7871cb66b1d63ca36', 0, 'iPhone 17', 1799376514100);
INSERT INTO public.purchases VALUES ('8b362b8f-9e96-44bb-a01b-79d3a4feb356', 'a4d89c86-aa01-4727-a399-0437e1320311', 'ios', 'Sandbox:2054232926042678', 'yearly', 'automatic', 1830912514119, 1799398114157);
INSERT INTO public.rate_limits VALUES ('\xd8d1a6b944b6d196961511125e2c40147a3cc5ff449c6f41b08908c4ca6e9061', 1, 1799380113773);
INSERT INTO public.rate_limits VALUES ('\x9fc6afe5fe7b2c9644dae0d2c7282a4ceca09dd536258cb75525a235f5538677', 1, 1799377413777);
INSERT INTO public.rate_limits VALUES ('\x7c8892f4f6c88a600ad9ea1586b4aa9fc467a73875cb9cb725afc94f80d94a66', 1, 1799462913780);
INSERT INTO public.rate_limits VALUES ('\x364fac90ca09ee7d4e800f249d341ccd36fe98e8bbd1ff994edd9d9269c168f4', 2, 1799377413987);
INSERT INTO public.rate_limits VALUES ('\x42f32b7e4760f81360ec18260f5e455fdee7d5c570e95cd7129b0f022a148bfa', 1, 1799380114124);
INSERT INTO public.rate_limits VALUES ('\x8b6269295b00f18a254406dc7ff252744aae1f136a14e5d2a567a24f61ed6f41', 1, 1799462914182);
INSERT INTO public.rate_limits VALUES ('\x278ac16cb32508577137d0ff898388cd67c9a924705354fa38e3f440bbf5a599', 1, 1799398114226);
INSERT INTO public.sessions VALUES ('\xf5199b261baa994e0d5a80788ff7b1914ffe5088c1e586b52d571ce91aaa52ff', '78059430-e83b-4d99-88ef-06d6c2f4a0f4', 'a4d89c86-aa01-4727-a399-0437e1320311', 'iPhone 17', 1799376514020, 1799376514020);
INSERT INTO public.support_tickets VALUES ('fed075cc-6cfd-4abe-90f3-6f9404e9d17e', 'a4d89c86-aa01-4727-a399-0437e1320311', '\x0186002407d7257149ef3377f9388f3a4ba61c814313b001d35040e1c70cd264f39fbabcec9ee5a411271d4b2a2d94e5600b1c8a422aa3da2b7a69213964856039b2adb4138cae876888fb3307a5c3a5f6438c', true, 1799376514193, 1799376814193);
INSERT INTO public.sync_pushes VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 1, '36e70eca-b5f1-425e-90c7-c7da0e90d0b0', 168);
INSERT INTO public.sync_pushes VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 2, 'cbcb0ae0-0b87-4470-9e8a-ba310d9099fe', 507);
INSERT INTO public.sync_pushes VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 3, 'f9d778b0-18ad-42ed-9abb-a41472bc021a', 687);
INSERT INTO public.sync_rows VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 'setting', 'aiConsent', 1, 1000, 'phone-a', '\x013bd8f9c2eaffa0c7febb96d16b817ad1283c8df86e48a3894dd6661506e93d2805660270c78bced2e6643ba70d63dba989cd1270351b4426668cc8123dd2b4cb3948a820bb4390de818e345b81238461264a57d1a6b535cc308c53de4aa80c827fe5069dcd923c3be6416ed3d8cc4d7ca05cbbe67c1e0044ae05f13e1b172fd0c0a92f0195e405e7a7a7902db8826a6b7c2a9ba4d2973afc9b02e35d59b86eb5344e4e09da7229', NULL);
INSERT INTO public.sync_rows VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 'entry', '967ce053-26ce-4c8c-a2b4-6c49129e7fcf', 2, 1000, 'phone-a', '\x01c3ae981370d771be752800f8fe1d580baf21998458b0b1a01c83af7249f468f21e1f2fdf09fc19a7ef704c251f2dfde979c9eec4f2d0ad94552efdaa8c70bc7815c956a45c3929c7751659043495d48f983dfb3135b41cd82d63b95ef949e0c7cc15444f85dfb87e92e1a3dae6667a6c6407f9933929fe17ba6f872257de242b93d6b095a9d3cdc8fa9b9057f4f367ba8da7df5a98d446c1cfb1750cccecbbfd5bb7c3310feddc1696b657037f79f8f66e4af6efda424b56d281642bf767aab9ffdee6a3ff161929a09ed80e5ce9f74e7603e0cd080840b648679255b1f6b72c54b589cc8eab78bf3e82cc06fce18acefeee4c8852170e2567395cc2950078aff0c5bc8f0b6ddd5a5ae293037f7e87083df74fb38d9811a31be1e1f0a4f2b43ed15d992dec8e0ee62d0b1a813a9dcaf6500d347bc6791095618757aa7a036e87fd9ce17899f8eff187d4fae540a6432bfa2d', NULL);
INSERT INTO public.sync_rows VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', 'entry', '05a2bad1-3e4a-4ca9-a1b3-71eb9f06b394', 3, 1001, 'phone-a', '\x015effeb0710dbc1c91b59c2f29542cac70ca9f933aac51419eb2e0be6da8b847232d4f6828a99533654c7b1fa77be75428088ca3f9f15531d8ddc56489326d3d79f12c63e4caf390fea77c0ecb4ad41f8e124e774b1b3d5f736c7c15276342c4f9fb020f9e72bfae21afbc47f0261d26545c877216ee440ffd78833c20751f3e8534c2175387c4dff918b5a6d3b7e274d241472b2d665c17ca66221ce0d63031dc9615ba1dbdb5332fd65be32d6b1027e63852b', 1801968514269);
INSERT INTO public.users VALUES ('a4d89c86-aa01-4727-a399-0437e1320311', '\x7c2d43716e1790d1fc8cc8794febae2a70583a7ed0a599b2c64abc55d743e7cf', '\x01bb22b2cadd97018fab8d4d5b2846740013df4907691006e445e7fbd30b434907e1452016ef8bdfd96c5d87545a2cc880921bc9a551d0987d8d047b53a6627150415f2643890096bd06dae588', 1830912514119, 1799376514012);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_user_id_local_date_pk PRIMARY KEY (user_id, local_date);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (id_hash);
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
