-- The owner is a member. Deferred, because a plan and its first membership refer to each other.
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_membership_fk" FOREIGN KEY ("id", "owner_id")
  REFERENCES "memberships" ("plan_id", "user_id") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- Compressing a version costs more than writing it, and the history keeps only 100 per plan.
ALTER TABLE "plan_versions" SET (toast_tuple_target = 8160), ALTER COLUMN "checkpoints" SET STORAGE EXTERNAL;
