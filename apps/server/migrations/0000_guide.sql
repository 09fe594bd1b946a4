CREATE TABLE "actions" (
	"revision" bigint PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"action" text NOT NULL,
	"reason" text NOT NULL,
	"moderator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "canyons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"guide" json NOT NULL,
	"facts" json NOT NULL,
	"conditions" json NOT NULL,
	"hold" json,
	"revision" bigint DEFAULT 0 NOT NULL,
	"catalogue_revision" bigint
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"waiting" boolean NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "cases_target_id_target_type_pk" PRIMARY KEY("target_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"cleared" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flags_target_id_target_type_reporter_id_pk" PRIMARY KEY("target_id","target_type","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"report_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sent_sha256" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	CONSTRAINT "photos_report_id_id_pk" PRIMARY KEY("report_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"canyon_id" uuid NOT NULL,
	"author_id" uuid,
	"state" text NOT NULL,
	"hidden_by" text,
	"moderation_reason" text,
	"visit_date" date NOT NULL,
	"water_level" text NOT NULL,
	"anchor_state" text NOT NULL,
	"text" text NOT NULL,
	"obstacle_id" text,
	"warning" boolean NOT NULL,
	"descended" boolean NOT NULL,
	"water_temp_c" double precision,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"requested_at" json DEFAULT '[]'::json NOT NULL,
	"failed_at" json DEFAULT '[]'::json NOT NULL,
	"ban_reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site" (
	"epoch" uuid PRIMARY KEY NOT NULL,
	"signing_key" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"canyon_id" uuid NOT NULL,
	"segment" text NOT NULL,
	"points" json NOT NULL,
	"breaks" json NOT NULL,
	"length_m" double precision NOT NULL,
	CONSTRAINT "tracks_canyon_id_segment_pk" PRIMARY KEY("canyon_id","segment")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"nickname" text NOT NULL,
	"nickname_chosen" boolean DEFAULT false NOT NULL,
	"ban_reason" text,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canyons" ADD CONSTRAINT "canyons_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_canyon_id_canyons_id_fk" FOREIGN KEY ("canyon_id") REFERENCES "public"."canyons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_canyon_id_canyons_id_fk" FOREIGN KEY ("canyon_id") REFERENCES "public"."canyons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "actions_target_id_index" ON "actions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "canyons_author_id_index" ON "canyons" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "canyons_catalogue_revision_index" ON "canyons" USING btree ("catalogue_revision");--> statement-breakpoint
CREATE INDEX "flags_reporter_id_index" ON "flags" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_canyon_id_created_at_index" ON "reports" USING btree ("canyon_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_canyon_id_visit_date_created_at_index" ON "reports" USING btree ("canyon_id","visit_date","created_at");--> statement-breakpoint
CREATE INDEX "reports_warnings_index" ON "reports" USING btree ("canyon_id","visit_date","created_at") WHERE (warning or water_level = 'dangerous');--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "sign_ins_updated_at_index" ON "sign_ins" USING btree ("updated_at");