CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`currency` text NOT NULL,
	`opening_balance` integer NOT NULL,
	`status` text NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `accounts_by_sync_state` ON `accounts` (`sync_state`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`name` text,
	`type` text NOT NULL,
	`icon` text NOT NULL,
	`keywords` text NOT NULL,
	`is_default` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_by_sync_state` ON `categories` (`sync_state`);--> statement-breakpoint
CREATE TABLE `fi_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`currency` text NOT NULL,
	`annual_spending_override` integer,
	`annual_saving_override` integer,
	`annual_loan_payment_override` integer,
	`balance_override` integer,
	`will_pay_off_loans` integer NOT NULL,
	`real_return_basis_points` integer NOT NULL,
	`withdrawal_basis_points` integer NOT NULL,
	`account_ids` text,
	`birth_year` integer,
	`retirement_age` integer NOT NULL,
	`stock_percent` integer NOT NULL,
	`retirement_year_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `monthly_account_totals` (
	`account_id` text NOT NULL,
	`month` text NOT NULL,
	`amount` integer NOT NULL,
	`transfer_amount` integer NOT NULL,
	`transaction_count` integer NOT NULL,
	PRIMARY KEY(`account_id`, `month`)
);
--> statement-breakpoint
CREATE TABLE `monthly_totals` (
	`month` text NOT NULL,
	`account_id` text NOT NULL,
	`type` text NOT NULL,
	`category_id` text NOT NULL,
	`counterpart_account_id` text NOT NULL,
	`is_one_off` integer NOT NULL,
	`amount` integer NOT NULL,
	`transaction_count` integer NOT NULL,
	PRIMARY KEY(`month`, `account_id`, `type`, `category_id`, `counterpart_account_id`, `is_one_off`)
);
--> statement-breakpoint
CREATE INDEX `monthly_totals_by_category` ON `monthly_totals` (`category_id`,`counterpart_account_id`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`base_currency` text NOT NULL,
	`default_account_id` text
);
--> statement-breakpoint
CREATE TABLE `rate_tables` (
	`month` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`rates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recurring_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`type` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`account_id` text NOT NULL,
	`to_account_id` text,
	`to_amount` integer,
	`category_id` text,
	`note` text NOT NULL,
	`frequency` text NOT NULL,
	`start_date` text NOT NULL,
	`active_from_date` text NOT NULL,
	`end_date` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recurring_rules_by_sync_state` ON `recurring_rules` (`sync_state`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`type` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`account_id` text NOT NULL,
	`to_account_id` text,
	`to_amount` integer,
	`category_id` text,
	`note` text NOT NULL,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`raw_phrase` text,
	`original_amount` integer,
	`original_currency` text,
	`is_one_off` integer NOT NULL,
	`recurring_rule_id` text,
	`created_at` text NOT NULL,
	`normalized_note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_sync_state` ON `transactions` (`sync_state`);--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`,`id`,`normalized_note`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `transactions_by_account` ON `transactions` (`account_id`,`date`,`type`,`amount`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `transactions_by_to_account` ON `transactions` (`to_account_id`,`date`,`amount`,`to_amount`) WHERE deleted_at is null and to_account_id is not null;--> statement-breakpoint
CREATE INDEX `user_entered_transactions_by_date` ON `transactions` (`date`,`created_at`,`id`) WHERE deleted_at is null and source not in ('import', 'recurring');--> statement-breakpoint
CREATE INDEX `transactions_by_source` ON `transactions` (`source`,`updated_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `transactions_by_recurring_rule` ON `transactions` (`recurring_rule_id`,`date`) WHERE recurring_rule_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_original_currency` ON `transactions` (`original_currency`) WHERE original_currency is not null;--> statement-breakpoint
CREATE TABLE `valuations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`account_id` text NOT NULL,
	`value` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `valuations_by_sync_state` ON `valuations` (`sync_state`);--> statement-breakpoint
CREATE INDEX `valuations_by_date` ON `valuations` (`date`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `valuations_by_account` ON `valuations` (`account_id`,`date`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
-- The cast gives both halves the same affinity, without which SQLite cannot use their indexes.
CREATE VIEW postings AS
SELECT
  id AS transaction_id, date, source, created_at, substr(date, 1, 7) AS month, account_id, type,
  coalesce(category_id, '') AS category_id,
  CAST(coalesce(to_account_id, '') AS text) AS counterpart_account_id,
  is_one_off, iif(type = 'income', amount, -amount) AS amount
FROM transactions WHERE deleted_at IS NULL
UNION ALL
SELECT
  id, date, source, created_at, substr(date, 1, 7), to_account_id, type,
  '', account_id,
  is_one_off, coalesce(to_amount, amount)
FROM transactions WHERE deleted_at IS NULL AND to_account_id IS NOT NULL;
--> statement-breakpoint
CREATE TRIGGER add_inserted_postings
AFTER INSERT ON transactions
BEGIN
  INSERT INTO monthly_totals
  SELECT month, account_id, type, category_id, counterpart_account_id, is_one_off, amount, 1
  FROM postings WHERE transaction_id = NEW.id
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    transaction_count = transaction_count + excluded.transaction_count;
END;
--> statement-breakpoint
CREATE TRIGGER subtract_old_postings
BEFORE UPDATE OF
  type, amount, account_id, to_account_id, to_amount, category_id, date, is_one_off, deleted_at
ON transactions
BEGIN
  INSERT INTO monthly_totals
  SELECT month, account_id, type, category_id, counterpart_account_id, is_one_off, -amount, -1
  FROM postings WHERE transaction_id = OLD.id
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    transaction_count = transaction_count + excluded.transaction_count;
END;
--> statement-breakpoint
CREATE TRIGGER add_new_postings
AFTER UPDATE OF
  type, amount, account_id, to_account_id, to_amount, category_id, date, is_one_off, deleted_at
ON transactions
BEGIN
  INSERT INTO monthly_totals
  SELECT month, account_id, type, category_id, counterpart_account_id, is_one_off, amount, 1
  FROM postings WHERE transaction_id = NEW.id
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    transaction_count = transaction_count + excluded.transaction_count;
END;
--> statement-breakpoint
CREATE TRIGGER subtract_deleted_postings
BEFORE DELETE ON transactions
BEGIN
  INSERT INTO monthly_totals
  SELECT month, account_id, type, category_id, counterpart_account_id, is_one_off, -amount, -1
  FROM postings WHERE transaction_id = OLD.id
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    transaction_count = transaction_count + excluded.transaction_count;
END;
--> statement-breakpoint
CREATE TRIGGER roll_up_inserted_total
AFTER INSERT ON monthly_totals
BEGIN
  INSERT INTO monthly_account_totals
  VALUES (
    NEW.account_id, NEW.month, NEW.amount, iif(NEW.type = 'transfer', NEW.amount, 0),
    NEW.transaction_count
  )
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    transfer_amount = transfer_amount + excluded.transfer_amount,
    transaction_count = transaction_count + excluded.transaction_count;
END;
--> statement-breakpoint
CREATE TRIGGER roll_up_updated_total
AFTER UPDATE ON monthly_totals
BEGIN
  UPDATE monthly_account_totals SET
    amount = amount + NEW.amount - OLD.amount,
    transfer_amount = transfer_amount + iif(NEW.type = 'transfer', NEW.amount - OLD.amount, 0),
    transaction_count = transaction_count + NEW.transaction_count - OLD.transaction_count
  WHERE account_id = NEW.account_id AND month = NEW.month;
  DELETE FROM monthly_totals WHERE NEW.transaction_count = 0 AND rowid = NEW.rowid;
  DELETE FROM monthly_account_totals
  WHERE NEW.transaction_count = 0
    AND account_id = NEW.account_id AND month = NEW.month AND transaction_count = 0;
END;
