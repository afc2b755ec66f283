CREATE TABLE "assistant_messages" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "assistant_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_id" text NOT NULL,
	"id" text NOT NULL,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	"reply" jsonb NOT NULL,
	"topics" jsonb NOT NULL,
	"format_version" smallint DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "assistant_messages_id" UNIQUE("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "assistant_proposals" (
	"id" text PRIMARY KEY NOT NULL,
	"message_sequence" bigint NOT NULL,
	"position" smallint NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"action" jsonb NOT NULL,
	"undo_changes" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"household_id" text NOT NULL,
	"account_key" text NOT NULL,
	"encrypted_credentials" text NOT NULL,
	"last_sync_at" timestamp with time zone,
	"throttled_until" timestamp with time zone,
	"leased_until" timestamp with time zone,
	CONSTRAINT "calendar_accounts_account_key" UNIQUE("household_id","account_key")
);
--> statement-breakpoint
CREATE TABLE "calendar_series" (
	"calendar_id" text NOT NULL,
	"key" text NOT NULL,
	"digest" text NOT NULL,
	"event_ids" text[] NOT NULL,
	"skipped_count" integer NOT NULL,
	CONSTRAINT "calendar_series_calendar_id_key_pk" PRIMARY KEY("calendar_id","key")
);
--> statement-breakpoint
CREATE TABLE "calendars" (
	"id" text PRIMARY KEY NOT NULL,
	"connection_id" text NOT NULL,
	"remote_id" text NOT NULL,
	"name" text NOT NULL,
	"is_shown" boolean NOT NULL,
	"category_id" text
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"secret_hash" text NOT NULL,
	"household_id" text,
	"pairing_code" text,
	"pairing_expires_at" timestamp with time zone NOT NULL,
	"connection_id" text,
	"heartbeat_at" timestamp with time zone,
	CONSTRAINT "devices_secret_hash" UNIQUE("secret_hash"),
	CONSTRAINT "devices_pairing_code" UNIQUE("pairing_code")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"event_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"household_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" text,
	"kind" text NOT NULL,
	"uploaded_by" text NOT NULL,
	"status" text DEFAULT 'uploading' NOT NULL,
	"size_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"part_names" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"household_id" text NOT NULL,
	"album_id" text NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "photos_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"original_file_name" text NOT NULL,
	"uploaded_by" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" text NOT NULL,
	"operation_key" text,
	"actor_id" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "commits_operation_key" UNIQUE("household_id","operation_key")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"household_id" text NOT NULL,
	"resource" text NOT NULL,
	"id" text NOT NULL,
	"data" jsonb,
	"edit_stamps" jsonb NOT NULL,
	"revision" integer NOT NULL,
	"commit_id" uuid NOT NULL,
	CONSTRAINT "records_household_id_resource_id_pk" PRIMARY KEY("household_id","resource","id")
);
--> statement-breakpoint
CREATE TABLE "trials" (
	"household_id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"household_id" text,
	"role" text,
	"subscription" jsonb,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "weather_cache" (
	"place_key" text PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"is_pending" boolean NOT NULL,
	"forecasts" jsonb
);
--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_proposals" ADD CONSTRAINT "assistant_proposals_message_sequence_assistant_messages_sequence_fk" FOREIGN KEY ("message_sequence") REFERENCES "public"."assistant_messages"("sequence") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_accounts" ADD CONSTRAINT "calendar_accounts_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_series" ADD CONSTRAINT "calendar_series_calendar_id_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."calendars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendars" ADD CONSTRAINT "calendars_connection_id_calendar_accounts_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."calendar_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trials" ADD CONSTRAINT "trials_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_messages_device_id_sequence_index" ON "assistant_messages" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "assistant_proposals_message_sequence_index" ON "assistant_proposals" USING btree ("message_sequence");--> statement-breakpoint
CREATE INDEX "calendars_connection_id_index" ON "calendars" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "invites_household_id_index" ON "invites" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "media_household_id_index" ON "media" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "media_status_index" ON "media" USING btree ("status");--> statement-breakpoint
CREATE INDEX "photos_household_id_album_id_sequence_index" ON "photos" USING btree ("household_id","album_id","sequence");--> statement-breakpoint
CREATE INDEX "photos_household_id_sequence_index" ON "photos" USING btree ("household_id","sequence");--> statement-breakpoint
CREATE INDEX "records_household_id_revision_index" ON "records" USING btree ("household_id","revision");--> statement-breakpoint
CREATE INDEX "records_event_dates_index" ON "records" USING btree ("household_id",((case
  when data ->> 'repeat' is null then left(data #>> '{time,end}', 10)
  when left(data #>> '{time,start}', 10) = left(data #>> '{time,end}', 10)
    then coalesce(data #>> '{repeat,until}', '9999')
  else '9999' end) collate "C"),(left(data #>> '{time,start}', 10) collate "C")) WHERE resource = 'event';--> statement-breakpoint
CREATE INDEX "records_series_index" ON "records" USING btree ("household_id",(data ->> 'seriesId')) WHERE data ->> 'seriesId' is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_household_id_index" ON "users" USING btree ("household_id");