CREATE TYPE "public"."device_kind" AS ENUM('glucometer', 'bp_monitor');--> statement-breakpoint
CREATE TYPE "public"."device_maker" AS ENUM('ihealth', 'fora');--> statement-breakpoint
CREATE TYPE "public"."flag" AS ENUM('low', 'normal', 'high', 'very_high');--> statement-breakpoint
CREATE TYPE "public"."meal_context" AS ENUM('fasting', 'before_meal', 'after_meal', 'random');--> statement-breakpoint
CREATE TYPE "public"."reading_kind" AS ENUM('glucose', 'bp');--> statement-breakpoint
CREATE TYPE "public"."reading_source" AS ENUM('device', 'manual');--> statement-breakpoint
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
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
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
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_tombstones" ADD CONSTRAINT "reading_tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_device_id_devices_owner_id_id_fk" FOREIGN KEY ("owner_id","device_id") REFERENCES "public"."devices"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imports_owner_id_index" ON "imports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "readings_owner_id_measured_at_id_index" ON "readings" USING btree ("owner_id","measured_at","id");--> statement-breakpoint
CREATE INDEX "readings_owner_id_kind_measured_at_id_index" ON "readings" USING btree ("owner_id","kind","measured_at","id");--> statement-breakpoint
CREATE INDEX "readings_import_id_index" ON "readings" USING btree ("import_id") WHERE "readings"."import_id" is not null;--> statement-breakpoint
CREATE INDEX "readings_owner_id_device_id_created_at_index" ON "readings" USING btree ("owner_id","device_id","created_at") WHERE "readings"."device_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "readings_device_record_index" ON "readings" USING btree ("owner_id","device_id","measured_at",coalesce("glucose_mgdl", 0),coalesce("systolic", 0),coalesce("diastolic", 0),coalesce("pulse", 0)) WHERE "readings"."device_id" is not null;