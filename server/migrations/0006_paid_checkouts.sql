-- +goose Up
ALTER TABLE checkouts ADD COLUMN paid_at timestamptz, ALTER COLUMN next_check_at DROP NOT NULL;

UPDATE checkouts SET
    paid_at = requests.paid_at,
    next_check_at = CASE WHEN requests.paid_at > now() - interval '90 days' THEN next_check_at END
FROM payment_requests AS requests
WHERE requests.id = payment_request_id AND state = 'paid';

CREATE INDEX checkouts_paid_next_check ON checkouts (next_check_at) WHERE state = 'paid' AND next_check_at IS NOT NULL;

-- +goose Down
DROP INDEX checkouts_paid_next_check;
UPDATE checkouts SET next_check_at = created_at WHERE next_check_at IS NULL;
ALTER TABLE checkouts DROP COLUMN paid_at, ALTER COLUMN next_check_at SET NOT NULL;
