CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"password_hash" text,
	"google_sub" text,
	"future_days_limit" integer DEFAULT 30 NOT NULL,
	"phone_number" text,
	"simple_view" boolean DEFAULT false NOT NULL,
	"tz" text,
	"disabled" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_google_sub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"purpose" text NOT NULL,
	"subject" text NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_subject_purpose_pk" PRIMARY KEY("subject","purpose"),
	CONSTRAINT "codes_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"support_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "links_pair_unique" UNIQUE("support_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "phones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"name" text,
	"generation" integer DEFAULT 0 NOT NULL,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"tz" text,
	"reminders_allowed" boolean,
	"reminders_run_out_at" timestamp (3) with time zone,
	"pulled_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"label" text NOT NULL,
	"credit" text,
	"starter" text,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"seq" bigserial NOT NULL,
	"cursor" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "community_photos_seq_unique" UNIQUE("seq"),
	CONSTRAINT "community_photos_cursor_unique" UNIQUE("cursor")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"run_id" uuid NOT NULL,
	"survey_id" uuid NOT NULL,
	"answers" json NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"lost_by" uuid NOT NULL,
	"lost" json NOT NULL,
	CONSTRAINT "conflicts_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"picture_id" uuid,
	"start_at" json NOT NULL,
	"duration_min" integer,
	"repeat" json NOT NULL,
	"reminder_offset_min" integer NOT NULL,
	"instruction_id" uuid,
	"end_date" date,
	"created_by" uuid NOT NULL,
	"earlier" json NOT NULL,
	"changed_days" json NOT NULL,
	CONSTRAINT "events_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "instructions" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"picture_id" uuid,
	"steps" json NOT NULL,
	CONSTRAINT "instructions_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"event_id" uuid NOT NULL,
	"occurrence_date" date NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "marks_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"remote_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "pictures_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"event_id" uuid,
	"occurrence_date" date,
	"instruction_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"state" text NOT NULL,
	"last_step_index" integer NOT NULL,
	"last_step_id" text,
	CONSTRAINT "runs_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"rev" uuid NOT NULL,
	"sent_by" uuid,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"instruction_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"questions" json NOT NULL,
	CONSTRAINT "surveys_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"restored_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "last_restore" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_revs" (
	"owner_id" uuid NOT NULL,
	"rev" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"sent_by" uuid,
	CONSTRAINT "past_revs_owner_id_rev_record_id_type_pk" PRIMARY KEY("owner_id","rev","record_id","type")
);
--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_support_id_accounts_id_fk" FOREIGN KEY ("support_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instructions" ADD CONSTRAINT "instructions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_revs" ADD CONSTRAINT "past_revs_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_user_id_index" ON "links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "phones_account_id_index" ON "phones" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "answers_owner_id_seq_index" ON "answers" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "conflicts_owner_id_seq_index" ON "conflicts" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "events_owner_id_seq_index" ON "events" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "instructions_owner_id_seq_index" ON "instructions" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "marks_owner_id_seq_index" ON "marks" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "pictures_owner_id_seq_index" ON "pictures" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "runs_owner_id_seq_index" ON "runs" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "surveys_owner_id_seq_index" ON "surveys" USING btree ("owner_id","seq");