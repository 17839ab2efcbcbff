CREATE TYPE "public"."grantee_role" AS ENUM('relative', 'doctor');--> statement-breakpoint
CREATE TYPE "public"."scope" AS ENUM('glucose', 'bp', 'both');--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'invite_accepted';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'reading_alert';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'reading_summary';--> statement-breakpoint
CREATE TABLE "alert_readings" (
	"notification_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"reading_id" uuid NOT NULL,
	CONSTRAINT "alert_readings_notification_id_reading_id_pk" PRIMARY KEY("notification_id","reading_id")
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"grantee_id" uuid NOT NULL,
	"grantee_role" "grantee_role" NOT NULL,
	"scope" "scope" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_viewed_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"grantee_role" "grantee_role" NOT NULL,
	"scope" "scope" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "grant_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "has_more_readings" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_readings" ADD CONSTRAINT "alert_readings_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_readings" ADD CONSTRAINT "alert_readings_owner_id_reading_id_readings_owner_id_id_fk" FOREIGN KEY ("owner_id","reading_id") REFERENCES "public"."readings"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_grantee_id_users_id_fk" FOREIGN KEY ("grantee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_readings_owner_id_reading_id_index" ON "alert_readings" USING btree ("owner_id","reading_id");--> statement-breakpoint
CREATE UNIQUE INDEX "grants_active_pair_index" ON "grants" USING btree ("owner_id","grantee_id") WHERE "grants"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "grants_owner_id_index" ON "grants" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "grants_grantee_id_index" ON "grants" USING btree ("grantee_id");--> statement-breakpoint
CREATE INDEX "invites_owner_id_index" ON "invites" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "invites_used_by_index" ON "invites" USING btree ("used_by");--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_grant_id_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_grant_id_index" ON "notifications" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "readings_alert_index" ON "readings" USING btree ("owner_id","measured_at","id") WHERE "readings"."flag" in ('low', 'very_high');