CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`quantity_milli` integer NOT NULL,
	`unit` text NOT NULL,
	`unit_price` integer,
	`price_basis` text NOT NULL,
	`category` text NOT NULL,
	`category_picked_at` text,
	`note` text,
	`bought` integer NOT NULL,
	`bought_at` text,
	`position` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "name_valid" CHECK(length("items"."name") between 1 and 80),
	CONSTRAINT "quantity_milli_valid" CHECK(typeof("items"."quantity_milli") in ('integer', 'null') and "items"."quantity_milli" between 1 and 9999000),
	CONSTRAINT "unit_valid" CHECK("items"."unit" in ('pcs', 'kg', 'g', 'l', 'ml', 'pack')),
	CONSTRAINT "unit_price_valid" CHECK(typeof("items"."unit_price") in ('integer', 'null') and "items"."unit_price" between 0 and 100000000),
	CONSTRAINT "price_basis_valid" CHECK("items"."price_basis" in ('per_unit', 'per_thousand', 'total')),
	CONSTRAINT "price_basis_fits_unit" CHECK("items"."price_basis" <> 'per_thousand' or "items"."unit" in ('g', 'ml')),
	CONSTRAINT "category_valid" CHECK("items"."category" in ('produce', 'dairy', 'meat', 'bakery', 'household', 'personal', 'drinks', 'other')),
	CONSTRAINT "note_valid" CHECK(length("items"."note") between 1 and 200),
	CONSTRAINT "bought_valid" CHECK("items"."bought" = ("items"."bought_at" is not null)),
	CONSTRAINT "position_valid" CHECK(typeof("items"."position") in ('integer', 'null') and "items"."position" between 0 and 9007199254740991)
);
--> statement-breakpoint
CREATE INDEX `items_by_list` ON `items` (`list_id`,`position`,`bought`,`quantity_milli`,`unit_price`,`price_basis`);--> statement-breakpoint
CREATE INDEX `purchases_by_category` ON `items` (`category`,`bought_at`,`quantity_milli`,`unit_price`,`price_basis`) WHERE "items"."bought_at" is not null;--> statement-breakpoint
CREATE INDEX `purchases_by_date` ON `items` (`bought_at`,`unit_price`) WHERE "items"."bought_at" is not null;--> statement-breakpoint
CREATE INDEX `items_by_name_and_purchase` ON `items` (`name_key`,`bought_at`);--> statement-breakpoint
CREATE INDEX `items_by_name_and_category_pick` ON `items` (`name_key`,`category_picked_at`);--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`budget` integer,
	`note` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "name_valid" CHECK(length("lists"."name") between 1 and 60),
	CONSTRAINT "type_valid" CHECK("lists"."type" in ('groceries', 'home', 'event', 'other')),
	CONSTRAINT "budget_valid" CHECK(typeof("lists"."budget") in ('integer', 'null') and "lists"."budget" between 1 and 100000000000),
	CONSTRAINT "note_valid" CHECK(length("lists"."note") between 1 and 500),
	CONSTRAINT "status_valid" CHECK("lists"."status" in ('active', 'archived'))
);
--> statement-breakpoint
CREATE INDEX `lists_by_status` ON `lists` (`status`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`currency_code` text NOT NULL,
	`theme` text NOT NULL,
	`large_text` integer NOT NULL,
	`sort_by_category` integer DEFAULT false NOT NULL,
	`keep_screen_on` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "id_valid" CHECK("profile"."id" in ('local')),
	CONSTRAINT "currency_code_valid" CHECK("profile"."currency_code" glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "theme_valid" CHECK("profile"."theme" in ('light', 'dark')),
	CONSTRAINT "large_text_valid" CHECK("profile"."large_text" in (0, 1)),
	CONSTRAINT "sort_by_category_valid" CHECK("profile"."sort_by_category" in (0, 1)),
	CONSTRAINT "keep_screen_on_valid" CHECK("profile"."keep_screen_on" in (0, 1))
);
