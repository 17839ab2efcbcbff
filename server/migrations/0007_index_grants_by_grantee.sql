DROP INDEX "grants_grantee_id_index";--> statement-breakpoint
CREATE INDEX "grants_grantee_id_owner_id_index" ON "grants" USING btree ("grantee_id","owner_id");