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
    deleted boolean NOT NULL,
    sealed_body bytea,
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b47a2fe46dca2b196acb0334cdbc4645dc2c6485076ee1d4a394b579608892ed', 1799372880431);
INSERT INTO public.ai_usage VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', '2027-01-08', 1);
INSERT INTO public.key_fingerprints VALUES ('HASH_KEY', '\x08783ed4c973fe55559a6ae71a4445a68d124a56678657d79aa7e7429655e4ef');
INSERT INTO public.key_fingerprints VALUES ('ENCRYPTION_KEYS version 1', '\xe42e56fa08e9756337b9475e3a9738b8841b917964d90e156e04447357f5d771');
INSERT INTO public.passkeys VALUES ('6egcEDPsVRDTWtCkaC1UKg', '21752cc2-596c-4349-80b3-b91551afecc2', '\xa50102032620012158205ac118a959603150d08d28af956ca8d5e9c829575d503ebffcb4ace70944ee4c2258208b51b22b997d5f2ed8fb457deb21794ea6a965e4549d71ae4e7d21ae16e7f8b8', 0, 'iPhone 17', 1799373028718);
INSERT INTO public.purchases VALUES ('a274eadd-c777-4716-8493-03c68863d438', '21752cc2-596c-4349-80b3-b91551afecc2', 'ios', 'Sandbox:2093776487007023', 'yearly', 'automatic', 1830909028753, 1799394628805);
INSERT INTO public.rate_limits VALUES ('\xd8d1a6b944b6d196961511125e2c40147a3cc5ff449c6f41b08908c4ca6e9061', 1, 1799376628238);
INSERT INTO public.rate_limits VALUES ('\xb9b1f47b45fea36d5d7235b3a9ff7029668895ee4ea6868b327c00c5ce8ce344', 1, 1799373928254);
INSERT INTO public.rate_limits VALUES ('\xccbe4e729f2e6cd1d880253d60521adce4ca69bd37fb4217c62c1f0216e8f593', 1, 1799459428259);
INSERT INTO public.rate_limits VALUES ('\x364fac90ca09ee7d4e800f249d341ccd36fe98e8bbd1ff994edd9d9269c168f4', 2, 1799373928466);
INSERT INTO public.rate_limits VALUES ('\x32b64fc7e7978f819b18e7f2034410ff10061ef06f14c9c1cfeda9f39e43bf32', 1, 1799376628761);
INSERT INTO public.rate_limits VALUES ('\x4bc34170764b904034ffe39d8cdbada5007d07b9d4710f8c52eee8377c2ca956', 1, 1799459428822);
INSERT INTO public.rate_limits VALUES ('\x11eb5e71a711e9c742662c25ee1277bbd285ad8baac444980a5a9cbc31b566d1', 1, 1799394628846);
INSERT INTO public.sessions VALUES ('\xac61642ccca7c6cfed0062c64f5d09b2a0aa6920a003b4f123b9bf0ea0ef0432', '9ffcfa03-8ac3-4ba8-bae6-c9fff9c0c56c', '21752cc2-596c-4349-80b3-b91551afecc2', 'iPhone 17', 1799373028503, 1799373028503);
INSERT INTO public.support_tickets VALUES ('cc5e8d77-8d8d-4a16-b331-97d2095a58fe', '21752cc2-596c-4349-80b3-b91551afecc2', '\x01cc693f8ffdad982fce0566de4934512c8c7789787fca5333c69abb67a7ecad146de846397b935ae7e2c78e7d7e1e2dc3693c267903c52ae605ad6090a15723cd580b5697f2f06556cb1f10777f2e4b398baa', true, 1799373028825, 1799373328825);
INSERT INTO public.sync_pushes VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 1, 'df01563b-c2cf-4bf7-8e98-49b948d27b3c');
INSERT INTO public.sync_pushes VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 2, '225a8080-50fd-4c19-a833-dfe359549ee7');
INSERT INTO public.sync_pushes VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 3, 'cbd44f4f-74a6-4ca3-b78c-f0cfd7d94095');
INSERT INTO public.sync_rows VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 'setting', 'aiConsent', 1, 1000, 'phone-a', false, '\x0185c541e44aee721d7fd9d595a1d28f5c0256645f891e196aea1e5807907398186870424ac2ed4c432f6b646f956a2889afc0bb7180576ad4a98b7a71a8248142776d47b6e04043ac3ef828450cfe', NULL);
INSERT INTO public.sync_rows VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 'entry', 'a1b9d950-8c7e-4035-9cb0-7fc134460024', 2, 1000, 'phone-a', false, '\x01a93b26a36426f12f0da2c1586c3af89148b9c5aab2d5c9e4f4fcd987d943022d2aeaec01a29286dbf98670c2ec68ad02901c96223b3528476def823b3b6a9a3b49d85b870de4957facac27c67162b5bbdb9dde44916404567961287ad4fa1847ef1cfed27ec75b4f22b63f0d5cb71c0641f8eae7c95d33bd63830c0a3658fd5c217800dddd3aaf03af3cac67aec14deb7c5cc32a7df920e979da74e48f6c7cdff588604f5b11a0f1a8f643db13589d0d71c143571567161addd2b1ebe19c3578145059a982109e79fc8289faa69508dff28f435bedac16e84a8458aa6a5b3636', NULL);
INSERT INTO public.sync_rows VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', 'entry', '6e8c012b-0b49-424c-943c-a0329f3be51b', 3, 1001, 'phone-a', true, '\x01c27f0c0ba1ddf953cc3fb7a6c1f31e33620edb8962bd546ab9d1e66b5e9bfd7b46157c377faa755efdda460ca0871b0900cc18945228afad46efab90cfc8a1648fbb', 1801965028906);
INSERT INTO public.users VALUES ('21752cc2-596c-4349-80b3-b91551afecc2', '\xa20747407c6a10fb33f9e631abc2767e90a01bffdcc8f67f52be50d916ee963e', '\x01920e4817532fab7bd7d430a0473edc737d9e8aa9a848f3664a011ea647454b778d4a6c6b75822e0accc528c2379796b225f0eeed4e0c75ba6882e19cc8607249323fd30334f0ea30249592a5', 1830909028753, 1799373028490);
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
