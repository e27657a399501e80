-- +goose Up
ALTER TABLE payment_requests ADD COLUMN failed_at timestamptz;

-- Copies the time of each failure from the timeline, and stamps the request for phones to pull.
WITH failures AS (
    SELECT requests.id, requests.business_id, max(occurred_at) AS occurred_at
    FROM payment_requests AS requests JOIN timeline_events ON payment_request_id = requests.id
    WHERE status = 'failed' AND kind = 'payment_failed'
    GROUP BY requests.id
), counters AS (
    UPDATE businesses SET sync_counter = sync_counter + 1
    WHERE id IN (SELECT business_id FROM failures)
    RETURNING id, sync_counter
)
UPDATE payment_requests SET failed_at = occurred_at, sync_sequence = sync_counter
FROM failures JOIN counters ON counters.id = failures.business_id
WHERE payment_requests.id = failures.id;

-- +goose Down
ALTER TABLE payment_requests DROP COLUMN failed_at;
