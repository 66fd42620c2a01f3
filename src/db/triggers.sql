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
