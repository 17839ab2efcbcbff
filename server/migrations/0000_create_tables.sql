CREATE TYPE "public"."appointment_status" AS ENUM('booked', 'cancelled_patient', 'cancelled_doctor', 'completed', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."device_kind" AS ENUM('glucometer', 'bp_monitor');--> statement-breakpoint
CREATE TYPE "public"."device_maker" AS ENUM('ihealth', 'fora');--> statement-breakpoint
CREATE TYPE "public"."specialty" AS ENUM('general_practice', 'cardiology', 'endocrinology', 'internal_medicine', 'geriatrics', 'nephrology', 'neurology', 'ophthalmology', 'dermatology', 'gastroenterology', 'pulmonology', 'orthopedics', 'rheumatology', 'otolaryngology', 'urology', 'gynecology', 'pediatrics', 'oncology', 'psychiatry', 'psychology', 'dentistry', 'podiatry', 'dietetics', 'diabetes_education', 'physiotherapy');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('appointment_booked', 'appointment_rescheduled', 'appointment_cancelled', 'appointment_reminder', 'invite_accepted', 'reading_alert', 'reading_summary');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."flag" AS ENUM('low', 'normal', 'high', 'very_high');--> statement-breakpoint
CREATE TYPE "public"."meal_context" AS ENUM('fasting', 'before_meal', 'after_meal', 'random');--> statement-breakpoint
CREATE TYPE "public"."reading_kind" AS ENUM('glucose', 'bp');--> statement-breakpoint
CREATE TYPE "public"."reading_source" AS ENUM('device', 'manual');--> statement-breakpoint
CREATE TYPE "public"."grantee_role" AS ENUM('relative', 'doctor');--> statement-breakpoint
CREATE TYPE "public"."scope" AS ENUM('glucose', 'bp', 'both');--> statement-breakpoint
CREATE TYPE "public"."slot_status" AS ENUM('free', 'booked', 'blocked');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('patient', 'doctor');--> statement-breakpoint
CREATE TYPE "public"."sex" AS ENUM('female', 'male', 'other');--> statement-breakpoint
CREATE TYPE "public"."units" AS ENUM('mgdl', 'mmol');--> statement-breakpoint
CREATE TABLE "alert_readings" (
	"notification_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"reading_id" uuid NOT NULL,
	CONSTRAINT "alert_readings_notification_id_reading_id_pk" PRIMARY KEY("notification_id","reading_id")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid,
	"patient_id" uuid,
	"doctor_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"status" "appointment_status" DEFAULT 'booked' NOT NULL,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"reminded_until" timestamp (3) with time zone,
	"rated" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"link_token_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "login_codes_link_token_hash_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"maker" "device_maker" NOT NULL,
	"kind" "device_kind" NOT NULL,
	"model" text NOT NULL,
	"ble_id" text NOT NULL,
	"serial_number" text,
	"user_number" integer,
	"last_sync_at" timestamp (3) with time zone,
	"last_record_index" integer,
	"unpaired_at" timestamp (3) with time zone,
	CONSTRAINT "devices_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "doctor_photos" (
	"doctor_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "doctor_photos_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "doctor_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"specialty" "specialty" NOT NULL,
	"clinic_name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"fee" integer,
	"currency" text NOT NULL,
	"bio" text NOT NULL,
	"photo_url" text,
	"verified" boolean DEFAULT false NOT NULL,
	"rating_avg" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_histogram" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rank_score" double precision DEFAULT 3.5 NOT NULL,
	"search_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"file_name" text,
	"created_count" integer DEFAULT 0 NOT NULL,
	"glucose_count" integer DEFAULT 0 NOT NULL,
	"bp_count" integer DEFAULT 0 NOT NULL,
	"first_date" date,
	"last_date" date
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"appointment_id" uuid,
	"starts_at" timestamp (3) with time zone,
	"previous_starts_at" timestamp (3) with time zone,
	"grant_id" uuid,
	"has_more_readings" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_token_hash" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_session_token_hash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"appointment_id" uuid NOT NULL,
	"patient_id" uuid,
	"doctor_id" uuid,
	"stars" integer NOT NULL,
	"feedback" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_appointment_id_unique" UNIQUE("appointment_id"),
	CONSTRAINT "ratings_stars_range" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "reading_tombstones" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"device_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reading_tombstones_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" "reading_kind" NOT NULL,
	"flag" "flag" NOT NULL,
	"source" "reading_source" NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"systolic" smallint,
	"diastolic" smallint,
	"pulse" smallint,
	"glucose_mgdl" double precision,
	"meal_context" "meal_context",
	"device_id" uuid,
	"import_id" uuid,
	"note" text,
	CONSTRAINT "readings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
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
CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"doctor_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recurrence_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"doctor_id" uuid NOT NULL,
	"weekdays" integer[] NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"duration_minutes" integer NOT NULL,
	"generated_until" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"doctor_id" uuid NOT NULL,
	"recurrence_rule_id" uuid,
	"absence_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" "slot_status" DEFAULT 'free' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"search_label" text NOT NULL,
	"search_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role",
	"name" text DEFAULT '' NOT NULL,
	"birth_year" integer,
	"sex" "sex",
	"conditions" text[] DEFAULT '{}' NOT NULL,
	"units" "units" DEFAULT 'mgdl' NOT NULL,
	"notify_appointment_reminders" boolean DEFAULT true NOT NULL,
	"notify_bookings" boolean DEFAULT true NOT NULL,
	"notify_low_readings" boolean DEFAULT true NOT NULL,
	"notify_very_high_readings" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "alert_readings" ADD CONSTRAINT "alert_readings_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_readings" ADD CONSTRAINT "alert_readings_owner_id_reading_id_readings_owner_id_id_fk" FOREIGN KEY ("owner_id","reading_id") REFERENCES "public"."readings"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_photos" ADD CONSTRAINT "doctor_photos_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_profiles" ADD CONSTRAINT "doctor_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_grant_id_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_tombstones" ADD CONSTRAINT "reading_tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_device_id_devices_owner_id_id_fk" FOREIGN KEY ("owner_id","device_id") REFERENCES "public"."devices"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_grantee_id_users_id_fk" FOREIGN KEY ("grantee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrence_rules" ADD CONSTRAINT "recurrence_rules_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_doctor_id_doctor_profiles_user_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctor_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_recurrence_rule_id_recurrence_rules_id_fk" FOREIGN KEY ("recurrence_rule_id") REFERENCES "public"."recurrence_rules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_absence_id_absences_id_fk" FOREIGN KEY ("absence_id") REFERENCES "public"."absences"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_readings_owner_id_reading_id_index" ON "alert_readings" USING btree ("owner_id","reading_id");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_active_slot_index" ON "appointments" USING btree ("slot_id") WHERE "appointments"."status" in ('booked', 'completed', 'no_show');--> statement-breakpoint
CREATE INDEX "appointments_slot_id_index" ON "appointments" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "appointments_patient_id_starts_at_index" ON "appointments" USING btree ("patient_id","starts_at");--> statement-breakpoint
CREATE INDEX "appointments_doctor_id_starts_at_index" ON "appointments" USING btree ("doctor_id","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "doctor_profiles_rank_index" ON "doctor_profiles" USING btree ("rank_score" DESC NULLS FIRST,"lat","lng") WHERE "doctor_profiles"."verified";--> statement-breakpoint
CREATE INDEX "doctor_profiles_specialty_rank_index" ON "doctor_profiles" USING btree ("specialty","rank_score" DESC NULLS FIRST,"lat","lng") WHERE "doctor_profiles"."verified";--> statement-breakpoint
CREATE INDEX "doctor_profiles_lat_lng_index" ON "doctor_profiles" USING btree ("lat","lng") WHERE "doctor_profiles"."verified";--> statement-breakpoint
CREATE INDEX "doctor_profiles_search_keys_index" ON "doctor_profiles" USING gin ("search_keys") WHERE "doctor_profiles"."verified";--> statement-breakpoint
CREATE INDEX "imports_owner_id_index" ON "imports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_appointment_id_index" ON "notifications" USING btree ("appointment_id");--> statement-breakpoint
CREATE INDEX "notifications_grant_id_index" ON "notifications" USING btree ("grant_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_booking_index" ON "notifications" USING btree ("appointment_id") WHERE "notifications"."type" = 'appointment_booked';--> statement-breakpoint
CREATE INDEX "ratings_doctor_id_created_at_id_index" ON "ratings" USING btree ("doctor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_patient_id_index" ON "ratings" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "readings_owner_id_measured_at_id_index" ON "readings" USING btree ("owner_id","measured_at","id");--> statement-breakpoint
CREATE INDEX "readings_owner_id_kind_measured_at_id_index" ON "readings" USING btree ("owner_id","kind","measured_at","id");--> statement-breakpoint
CREATE INDEX "readings_import_id_index" ON "readings" USING btree ("import_id") WHERE "readings"."import_id" is not null;--> statement-breakpoint
CREATE INDEX "readings_owner_id_device_id_created_at_index" ON "readings" USING btree ("owner_id","device_id","created_at") WHERE "readings"."device_id" is not null;--> statement-breakpoint
CREATE INDEX "readings_alert_index" ON "readings" USING btree ("owner_id","measured_at","id") WHERE "readings"."flag" in ('low', 'very_high');--> statement-breakpoint
CREATE UNIQUE INDEX "readings_device_record_index" ON "readings" USING btree ("owner_id","device_id","measured_at",coalesce("glucose_mgdl", 0),coalesce("systolic", 0),coalesce("diastolic", 0),coalesce("pulse", 0)) WHERE "readings"."device_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "grants_active_pair_index" ON "grants" USING btree ("owner_id","grantee_id") WHERE "grants"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "grants_owner_id_index" ON "grants" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "grants_grantee_id_owner_id_index" ON "grants" USING btree ("grantee_id","owner_id");--> statement-breakpoint
CREATE INDEX "invites_owner_id_index" ON "invites" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "invites_used_by_index" ON "invites" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "absences_doctor_id_end_date_index" ON "absences" USING btree ("doctor_id","end_date");--> statement-breakpoint
CREATE INDEX "recurrence_rules_doctor_id_index" ON "recurrence_rules" USING btree ("doctor_id");--> statement-breakpoint
CREATE INDEX "slots_free_index" ON "slots" USING btree ("doctor_id","starts_at") WHERE "slots"."status" = 'free';--> statement-breakpoint
CREATE INDEX "slots_recurrence_rule_id_index" ON "slots" USING btree ("recurrence_rule_id");--> statement-breakpoint
CREATE INDEX "slots_absence_id_index" ON "slots" USING btree ("absence_id") WHERE "slots"."absence_id" is not null;--> statement-breakpoint
CREATE INDEX "towns_search_keys_index" ON "towns" USING gin ("search_keys");