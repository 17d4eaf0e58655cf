-- The owner is a member. Deferred, because a plan and its first membership refer to each other.
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_membership_fk" FOREIGN KEY ("id", "owner_id")
  REFERENCES "memberships" ("plan_id", "user_id") DEFERRABLE INITIALLY DEFERRED;
