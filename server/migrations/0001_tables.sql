CREATE TABLE "avatars" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "avatars_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"signature_count" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"public_id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"has_display_name" boolean DEFAULT false NOT NULL,
	"avatar_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_public_id_unique" UNIQUE("public_id"),
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_points" (
	"address" text NOT NULL,
	"has_house_number" boolean NOT NULL,
	"location" "point" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text NOT NULL,
	"place_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"name" text NOT NULL,
	"category" text NOT NULL,
	"address" text,
	"locality" text,
	"importance" real NOT NULL,
	"location" "point" NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"bounds" jsonb NOT NULL,
	"center" jsonb NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_acknowledgements" (
	"alert_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "alert_acknowledgements_alert_id_user_id_pk" PRIMARY KEY("alert_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"recorded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"is_open" boolean NOT NULL,
	"resolved_alert_ids" uuid[] NOT NULL,
	"state_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"heading" double precision,
	"next_checkpoint_id" uuid,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "live_positions_plan_id_user_id_pk" PRIMARY KEY("plan_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plan_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid,
	"token" text,
	"role" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"is_dropped" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"granted_role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"joined_version" integer NOT NULL,
	"delivered_version" integer DEFAULT 0 NOT NULL,
	"warning_accepted_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_plan_id_user_id_pk" PRIMARY KEY("plan_id","user_id"),
	CONSTRAINT "memberships_granted_role_check" CHECK ("memberships"."granted_role" in ('edit', 'view'))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_resources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"was_uploaded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_versions" (
	"plan_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"save_id" uuid NOT NULL,
	"author_id" uuid,
	"is_moderation" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"checkpoints" json NOT NULL,
	"diff" json NOT NULL,
	"changes" json NOT NULL,
	"is_pruned" boolean DEFAULT false NOT NULL,
	CONSTRAINT "plan_versions_plan_id_version_pk" PRIMARY KEY("plan_id","version")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"state_version" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"start_location" json
);
--> statement-breakpoint
CREATE TABLE "used_plan_ids" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_images" (
	"report_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "report_images_report_id_key_pk" PRIMARY KEY("report_id","key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid,
	"plan_id" uuid,
	"target_name" text NOT NULL,
	"checkpoints" json,
	"reason" text NOT NULL,
	"text" text,
	"is_hidden" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "track_chunks" (
	"owner_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "track_chunks_owner_id_trip_id_chunk_index_pk" PRIMARY KEY("owner_id","trip_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "trip_revisions" (
	"owner_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "trip_revisions_owner_id_trip_id_pk" PRIMARY KEY("owner_id","trip_id")
);
--> statement-breakpoint
CREATE TABLE "trip_videos" (
	"owner_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"render_id" uuid NOT NULL,
	"trip_name" text NOT NULL,
	"units" text NOT NULL,
	"status" text NOT NULL,
	"progress" real NOT NULL,
	"content" "bytea",
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_videos_owner_id_trip_id_pk" PRIMARY KEY("owner_id","trip_id"),
	CONSTRAINT "trip_videos_render_id_unique" UNIQUE("render_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"source" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"distance_m" double precision NOT NULL,
	"moving_sec" double precision NOT NULL,
	"point_count" integer NOT NULL,
	"preview" json NOT NULL,
	"is_complete" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trips_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_acknowledgements" ADD CONSTRAINT "alert_acknowledgements_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_acknowledgements" ADD CONSTRAINT "alert_acknowledgements_membership_fk" FOREIGN KEY ("plan_id","user_id") REFERENCES "public"."memberships"("plan_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_membership_fk" FOREIGN KEY ("plan_id","sender_id") REFERENCES "public"."memberships"("plan_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_membership_fk" FOREIGN KEY ("plan_id","user_id") REFERENCES "public"."memberships"("plan_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_from_id_profiles_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_to_id_profiles_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_key_plan_resources_id_fk" FOREIGN KEY ("key") REFERENCES "public"."plan_resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_profiles_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_resources" ADD CONSTRAINT "plan_resources_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_versions" ADD CONSTRAINT "plan_versions_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_versions" ADD CONSTRAINT "plan_versions_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_images" ADD CONSTRAINT "report_images_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_images" ADD CONSTRAINT "report_images_uploader_id_profiles_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_profiles_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_chunks" ADD CONSTRAINT "track_chunks_owner_id_trip_id_trips_owner_id_id_fk" FOREIGN KEY ("owner_id","trip_id") REFERENCES "public"."trips"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_revisions" ADD CONSTRAINT "trip_revisions_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_videos" ADD CONSTRAINT "trip_videos_owner_id_trip_id_trips_owner_id_id_fk" FOREIGN KEY ("owner_id","trip_id") REFERENCES "public"."trips"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "passkey_challenges_user_id_index" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "address_points_location_index" ON "address_points" USING gist ("location");--> statement-breakpoint
CREATE INDEX "place_words_prefix_index" ON "place_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "place_words_suffix_index" ON "place_words" USING btree (reverse("word") text_pattern_ops);--> statement-breakpoint
CREATE INDEX "places_terms_index" ON "places" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "places_location_index" ON "places" USING gist ("location");--> statement-breakpoint
CREATE INDEX "alert_acknowledgements_plan_id_user_id_index" ON "alert_acknowledgements" USING btree ("plan_id","user_id");--> statement-breakpoint
CREATE INDEX "alerts_plan_id_sender_id_index" ON "alerts" USING btree ("plan_id","sender_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_plan_id_to_id_index" ON "invitations" USING btree ("plan_id","to_id") WHERE "invitations"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "invitations_plan_id_index" ON "invitations" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "invitations_to_id_index" ON "invitations" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "invitations_from_id_index" ON "invitations" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE UNIQUE INDEX "plan_resources_plan_id_id_index" ON "plan_resources" USING btree ("plan_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "plan_versions_plan_id_save_id_index" ON "plan_versions" USING btree ("plan_id","save_id");--> statement-breakpoint
CREATE INDEX "plan_versions_author_id_index" ON "plan_versions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "plans_owner_id_index" ON "plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "report_images_uploader_id_index" ON "report_images" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_plan_id_index" ON "reports" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trip_revisions_owner_id_revision_index" ON "trip_revisions" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "trips_owner_id_started_at_id_index" ON "trips" USING btree ("owner_id","started_at","id");