CREATE TYPE "public"."charge_state" AS ENUM('reserved', 'settled', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."operation" AS ENUM('transcribe', 'coach', 'ask', 'review');--> statement-breakpoint
CREATE TABLE "charges" (
	"user_id" uuid NOT NULL,
	"idempotency_key_hash" text NOT NULL,
	"operation" "operation" NOT NULL,
	"cost" integer NOT NULL,
	"credits" integer NOT NULL,
	"is_trial" boolean NOT NULL,
	"state" charge_state NOT NULL,
	"delivery_count" integer DEFAULT 0 NOT NULL,
	"reservation_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "charges_user_id_idempotency_key_hash_pk" PRIMARY KEY("user_id","idempotency_key_hash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"credits" integer NOT NULL,
	"is_test" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"install_id_hash" text NOT NULL,
	"token_hash" text NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"credits" integer DEFAULT 0 NOT NULL,
	"trial_usage_credits" integer DEFAULT 0 NOT NULL,
	"trial_usage_date" date,
	CONSTRAINT "wallets_install_id_hash_unique" UNIQUE("install_id_hash"),
	CONSTRAINT "wallets_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "wallets_credits_not_negative" CHECK ("wallets"."credits" >= 0)
);
--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charges_reserved_expires_at" ON "charges" USING btree ("expires_at") WHERE "charges"."state" = 'reserved';--> statement-breakpoint
CREATE INDEX "charges_created_at" ON "charges" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "purchases_user_id" ON "purchases" USING btree ("user_id");