CREATE TABLE public.actions (
    revision bigint NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    action text NOT NULL,
    reason text NOT NULL,
    moderator_id uuid,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.blocks (
    user_id uuid NOT NULL,
    blocked_id uuid NOT NULL
);
CREATE TABLE public.canyons (
    id uuid NOT NULL,
    author_id uuid,
    status text NOT NULL,
    version integer NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    guide json NOT NULL,
    facts json NOT NULL,
    conditions json NOT NULL,
    hold json,
    revision bigint DEFAULT 0 NOT NULL,
    catalogue_revision bigint
);
CREATE TABLE public.cases (
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    waiting boolean NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.flags (
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    reporter_id uuid NOT NULL,
    reason text NOT NULL,
    cleared boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.formats (
    version integer NOT NULL
);
CREATE TABLE public.photos (
    report_id uuid NOT NULL,
    id uuid NOT NULL,
    "position" integer NOT NULL,
    sent_sha256 text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    image bytea NOT NULL,
    thumbnail bytea NOT NULL
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    canyon_id uuid NOT NULL,
    author_id uuid,
    state text NOT NULL,
    hidden_by text,
    moderation_reason text,
    visit_date date NOT NULL,
    water_level text NOT NULL,
    anchor_state text NOT NULL,
    text text NOT NULL,
    obstacle_id text,
    warning boolean NOT NULL,
    descended boolean NOT NULL,
    water_temp_c double precision,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_ins (
    address_hash text NOT NULL,
    code_hash text,
    code_expires_at timestamp(3) with time zone,
    wrong_tries integer DEFAULT 0 NOT NULL,
    requested_at json DEFAULT '[]'::json NOT NULL,
    failed_at json DEFAULT '[]'::json NOT NULL,
    ban_reason text,
    updated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.site (
    epoch uuid NOT NULL,
    signing_key text NOT NULL,
    revision bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.tracks (
    canyon_id uuid NOT NULL,
    segment text NOT NULL,
    points json NOT NULL,
    breaks json NOT NULL,
    length_m double precision NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    nickname text NOT NULL,
    nickname_chosen boolean DEFAULT false NOT NULL,
    ban_reason text,
    revision bigint DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
INSERT INTO public.actions VALUES (17, 'canyon', '785ae3fa-f300-4595-b5e0-9478f0b5554d', 'unpublish', 'Wrong heights', 'c217962b-65ed-4ee6-9031-588b0433cb43', '2027-01-06 06:33:47.385+00');
INSERT INTO public.actions VALUES (18, 'user', '3d7a25a4-b574-4c5f-857e-610604f76490', 'ban', 'Spam', 'c217962b-65ed-4ee6-9031-588b0433cb43', '2027-01-06 06:33:47.401+00');
INSERT INTO public.blocks VALUES ('cff98ce1-0926-4eb1-9689-e335c71fbe5a', '3d7a25a4-b574-4c5f-857e-610604f76490');
INSERT INTO public.canyons VALUES ('785ae3fa-f300-4595-b5e0-9478f0b5554d', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'unpublished', 2, '2027-01-06 06:33:47.385+00', '{"name":"Held","vertical":4,"aquatic":3,"commitment":"III","approachMin":30,"descentMin":180,"returnMin":45,"equipment":["Wetsuit 5 mm","Helmet"],"descriptionMd":"A **narrow** limestone gorge.","dropM":210,"start":{"lat":44.11,"lng":7.105},"end":{"lat":44.103,"lng":7.112},"departureParking":{"lat":44.1,"lng":7.1},"arrivalParking":{"lat":44.1,"lng":7.1},"statedRopeM":null,"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[],"damUpstream":null,"catchmentKm2":null,"region":"North ridge","accessNote":null,"obstacles":[{"id":"0d958867-5393-4d29-8e08-1c2fed1bcdf5","type":"rappel","heightM":12,"distanceFromPrevM":null,"anchor":"double_bolt","bank":"left","alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"","escapeRoute":false,"escapeAt":null,"escapeBank":null,"escapeNote":null},{"id":"372ec39e-cd08-4ed9-960c-025cf27518d7","type":"jump","heightM":6,"distanceFromPrevM":40,"anchor":"unknown","bank":null,"alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"","escapeRoute":true,"escapeAt":"below","escapeBank":null,"escapeNote":null},{"id":"a0ccf42a-fa6e-4ef3-8be2-920606b0452f","type":"rappel","heightM":28,"distanceFromPrevM":250,"anchor":"chain","bank":null,"alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"Set the rope to water level.","escapeRoute":false,"escapeAt":null,"escapeBank":null,"escapeNote":null}],"pois":[{"id":"d3106b51-0cf9-439a-9f00-7a8db554d793","kind":"spring","name":"Cold spring","position":{"lat":44.105,"lng":7.102}}]}', '{"name":"Held","region":"North ridge","vertical":4,"aquatic":3,"commitment":"III","totalMin":255,"ropeM":60,"ropeAtLeast":false,"shuttle":false,"start":{"lat":44.11,"lng":7.105},"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[]}', '{"latestReportDate":null,"latestWaterLevel":null,"latestWarning":null}', '{"reason":"Wrong heights","status":"published"}', 16, 16);
INSERT INTO public.canyons VALUES ('105ace5a-2d0a-4cbe-ac9c-1b7e31fa98f9', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'draft', 1, '2027-01-06 06:33:47.022+00', '{"name":"Draft","vertical":4,"aquatic":3,"commitment":"III","approachMin":30,"descentMin":180,"returnMin":45,"equipment":["Wetsuit 5 mm","Helmet"],"descriptionMd":"A **narrow** limestone gorge.","dropM":210,"start":{"lat":44.11,"lng":7.105},"end":{"lat":44.103,"lng":7.112},"departureParking":{"lat":44.1,"lng":7.1},"arrivalParking":{"lat":44.1,"lng":7.1},"statedRopeM":null,"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[],"damUpstream":null,"catchmentKm2":null,"region":"North ridge","accessNote":null,"obstacles":[],"pois":[{"id":"6866221b-08d3-4a5d-aa30-85560e5cba61","kind":"spring","name":"Cold spring","position":{"lat":44.105,"lng":7.102}}]}', '{"name":"Draft","region":"North ridge","vertical":4,"aquatic":3,"commitment":"III","totalMin":255,"ropeM":null,"ropeAtLeast":false,"shuttle":false,"start":{"lat":44.11,"lng":7.105},"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[]}', '{"latestReportDate":null,"latestWaterLevel":null,"latestWarning":null}', NULL, 4, NULL);
INSERT INTO public.canyons VALUES ('2bfbfde1-57d2-4477-8f36-5689e8bc449c', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'published', 1, '2027-01-06 06:33:46.958+00', '{"name":"Clue de l’Été","vertical":4,"aquatic":3,"commitment":"III","approachMin":30,"descentMin":180,"returnMin":45,"equipment":["Wetsuit 5 mm","Helmet"],"descriptionMd":"A **narrow** limestone gorge.","dropM":210,"start":{"lat":44.11,"lng":7.105},"end":{"lat":44.103,"lng":7.112},"departureParking":{"lat":44.1,"lng":7.1},"arrivalParking":{"lat":44.1,"lng":7.1},"statedRopeM":70,"access":"restricted","closedPeriod":{"from":"11-01","to":"03-31"},"accessCheckedOn":null,"bestMonths":[6,7],"damUpstream":null,"catchmentKm2":null,"region":"North ridge","accessNote":null,"obstacles":[{"id":"3a09584a-6d82-47e2-9d9c-ea62aca5eba9","type":"rappel","heightM":12,"distanceFromPrevM":null,"anchor":"double_bolt","bank":"left","alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"","escapeRoute":false,"escapeAt":null,"escapeBank":null,"escapeNote":null},{"id":"0547e8b4-8b9e-40ca-a6b7-71bf38a6e291","type":"jump","heightM":6,"distanceFromPrevM":40,"anchor":"unknown","bank":null,"alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"","escapeRoute":true,"escapeAt":"below","escapeBank":null,"escapeNote":null},{"id":"7f6462d1-bdaf-4e02-81e8-b3e9592cdd79","type":"rappel","heightM":28,"distanceFromPrevM":250,"anchor":"chain","bank":null,"alternatives":[],"fromBelay":false,"handline":false,"pool":null,"hazards":[],"note":"Set the rope to water level.","escapeRoute":false,"escapeAt":null,"escapeBank":null,"escapeNote":null}],"pois":[{"id":"6181d4b5-1c12-4b6f-a89b-c64c86cb35cb","kind":"spring","name":"Cold spring","position":{"lat":44.105,"lng":7.102}}]}', '{"name":"Clue de l’Été","region":"North ridge","vertical":4,"aquatic":3,"commitment":"III","totalMin":255,"ropeM":70,"ropeAtLeast":false,"shuttle":false,"start":{"lat":44.11,"lng":7.105},"access":"restricted","closedPeriod":{"from":"11-01","to":"03-31"},"accessCheckedOn":null,"bestMonths":[6,7]}', '{"latestReportDate":"2027-01-05","latestWaterLevel":"normal","latestWarning":{"visitDate":"2027-01-05","kind":"under_review"}}', NULL, 15, 15);
INSERT INTO public.canyons VALUES ('3e4f2b07-9ff8-490d-8dd8-c1f4973bc06e', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'deleted', 1, '2027-01-06 06:33:47.124+00', '{"name":"Gone","vertical":null,"aquatic":null,"commitment":null,"approachMin":null,"descentMin":null,"returnMin":null,"equipment":[],"descriptionMd":"","dropM":null,"start":null,"end":null,"departureParking":null,"arrivalParking":null,"statedRopeM":null,"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[],"damUpstream":null,"catchmentKm2":null,"region":null,"accessNote":null,"obstacles":[],"pois":[]}', '{"name":"Gone","region":null,"vertical":null,"aquatic":null,"commitment":null,"totalMin":null,"ropeM":null,"ropeAtLeast":false,"shuttle":null,"start":null,"access":"unknown","closedPeriod":null,"accessCheckedOn":null,"bestMonths":[]}', '{"latestReportDate":null,"latestWaterLevel":null,"latestWarning":null}', NULL, 7, 7);
INSERT INTO public.cases VALUES ('report', '33b80cb5-d07b-4f69-a078-46e8c378a90f', true, 10);
INSERT INTO public.cases VALUES ('canyon', '785ae3fa-f300-4595-b5e0-9478f0b5554d', false, 17);
INSERT INTO public.cases VALUES ('user', '3d7a25a4-b574-4c5f-857e-610604f76490', false, 18);
INSERT INTO public.flags VALUES ('report', '33b80cb5-d07b-4f69-a078-46e8c378a90f', 'c217962b-65ed-4ee6-9031-588b0433cb43', 'Doubtful', false, '2027-01-06 06:33:47.306+00');
INSERT INTO public.flags VALUES ('report', '33b80cb5-d07b-4f69-a078-46e8c378a90f', '0f48c232-0a49-47f5-80a3-10d6807bd53f', 'Doubtful', false, '2027-01-06 06:33:47.33+00');
INSERT INTO public.flags VALUES ('report', '33b80cb5-d07b-4f69-a078-46e8c378a90f', '3d7a25a4-b574-4c5f-857e-610604f76490', 'Doubtful', false, '2027-01-06 06:33:47.364+00');
INSERT INTO public.formats VALUES (1);
INSERT INTO public.photos VALUES ('c9de7613-2a57-47a1-b000-195478d0fc9f', '0774130f-7cff-4252-aef0-ca0c5e6af62d', 0, '5ba7b2925813c84f79ada44a8295e0daea41766257ca52f0aa42f08f33199667', 8, 8, '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO public.reports VALUES ('f4095755-59f2-4f3c-aea7-e9ddd4c11e4e', '3e4f2b07-9ff8-490d-8dd8-c1f4973bc06e', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'hidden', 'canyon_deleted', NULL, '2027-01-05', 'normal', 'good', 'Clear water, all anchors in place.', NULL, false, true, NULL, '2027-01-06 06:33:47.08+00');
INSERT INTO public.reports VALUES ('c9de7613-2a57-47a1-b000-195478d0fc9f', '2bfbfde1-57d2-4477-8f36-5689e8bc449c', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'published', NULL, NULL, '2027-01-05', 'normal', 'good', 'Clear water, all anchors in place.', '3a09584a-6d82-47e2-9d9c-ea62aca5eba9', false, true, 8.5, '2027-01-06 06:33:47.202+00');
INSERT INTO public.reports VALUES ('33b80cb5-d07b-4f69-a078-46e8c378a90f', '2bfbfde1-57d2-4477-8f36-5689e8bc449c', 'cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'hidden', 'flags', NULL, '2027-01-05', 'dangerous', 'good', 'Clear water, all anchors in place.', NULL, false, true, NULL, '2027-01-06 06:33:47.274+00');
INSERT INTO public.sign_ins VALUES ('955e5a9777084f0d716151a3aad4b105ac725a18a90cf32ae92aa1eabe723624', '18bba2cd97b08d5fe14e9ac407f7722a31870cdfc0238a280692ca92a804877b', '2027-01-06 06:43:46.902+00', 0, '[1799217226902]', '[]', NULL, '2027-01-06 06:33:46.902+00');
INSERT INTO public.site VALUES ('36e59f89-a64b-415d-8e5b-cde6e4dcdca5', '0940aed1476bc36c2fd282d252954b2e1a45e1c7d4017b09c4a66e0c1733a3c8', 19);
INSERT INTO public.tracks VALUES ('2bfbfde1-57d2-4477-8f36-5689e8bc449c', 'descent', '[{"lat":44.11,"lng":7.105,"ele":900},{"lat":44.107667,"lng":7.107333,"ele":899},{"lat":44.105333,"lng":7.109667,"ele":898},{"lat":44.103,"lng":7.112,"ele":897}]', '[2]', 639);
INSERT INTO public.tracks VALUES ('785ae3fa-f300-4595-b5e0-9478f0b5554d', 'descent', '[{"lat":44.11,"lng":7.105,"ele":900},{"lat":44.107667,"lng":7.107333,"ele":899},{"lat":44.105333,"lng":7.109667,"ele":898},{"lat":44.103,"lng":7.112,"ele":897}]', '[2]', 639);
INSERT INTO public.users VALUES ('c217962b-65ed-4ee6-9031-588b0433cb43', 'moderator@example.test', 'Canyoner 99714', false, NULL, 0, '2027-01-06 06:33:46.81+00');
INSERT INTO public.users VALUES ('0f48c232-0a49-47f5-80a3-10d6807bd53f', 'bo@example.test', 'Canyoner 51553', false, NULL, 0, '2027-01-06 06:33:46.838+00');
INSERT INTO public.users VALUES ('3d7a25a4-b574-4c5f-857e-610604f76490', 'cy@example.test', 'Canyoner 85872', false, 'Spam', 0, '2027-01-06 06:33:46.851+00');
INSERT INTO public.users VALUES ('cff98ce1-0926-4eb1-9689-e335c71fbe5a', 'ana@example.test', 'Ana', true, NULL, 19, '2027-01-06 06:33:46.782+00');
ALTER TABLE ONLY public.actions
    ADD CONSTRAINT actions_pkey PRIMARY KEY (revision);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_blocked_id_pk PRIMARY KEY (user_id, blocked_id);
ALTER TABLE ONLY public.canyons
    ADD CONSTRAINT canyons_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.cases
    ADD CONSTRAINT cases_target_id_target_type_pk PRIMARY KEY (target_id, target_type);
ALTER TABLE ONLY public.flags
    ADD CONSTRAINT flags_target_id_target_type_reporter_id_pk PRIMARY KEY (target_id, target_type, reporter_id);
ALTER TABLE ONLY public.formats
    ADD CONSTRAINT formats_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_report_id_id_pk PRIMARY KEY (report_id, id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.site
    ADD CONSTRAINT site_pkey PRIMARY KEY (epoch);
ALTER TABLE ONLY public.tracks
    ADD CONSTRAINT tracks_canyon_id_segment_pk PRIMARY KEY (canyon_id, segment);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX actions_target_id_index ON public.actions USING btree (target_id);
CREATE INDEX canyons_author_id_index ON public.canyons USING btree (author_id);
CREATE INDEX canyons_catalogue_revision_index ON public.canyons USING btree (catalogue_revision);
CREATE INDEX flags_reporter_id_index ON public.flags USING btree (reporter_id);
CREATE INDEX reports_author_id_index ON public.reports USING btree (author_id);
CREATE INDEX reports_canyon_id_created_at_index ON public.reports USING btree (canyon_id, created_at);
CREATE INDEX reports_canyon_id_visit_date_created_at_index ON public.reports USING btree (canyon_id, visit_date, created_at);
CREATE INDEX reports_warnings_index ON public.reports USING btree (canyon_id, visit_date, created_at) WHERE (warning OR (water_level = 'dangerous'::text));
CREATE INDEX sign_ins_updated_at_index ON public.sign_ins USING btree (updated_at);
ALTER TABLE ONLY public.actions
    ADD CONSTRAINT actions_moderator_id_users_id_fk FOREIGN KEY (moderator_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_users_id_fk FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.canyons
    ADD CONSTRAINT canyons_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.flags
    ADD CONSTRAINT flags_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_report_id_reports_id_fk FOREIGN KEY (report_id) REFERENCES public.reports(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_canyon_id_canyons_id_fk FOREIGN KEY (canyon_id) REFERENCES public.canyons(id);
ALTER TABLE ONLY public.tracks
    ADD CONSTRAINT tracks_canyon_id_canyons_id_fk FOREIGN KEY (canyon_id) REFERENCES public.canyons(id);
