-- +goose Up
-- Corrects the payment_paid events whose fee was revised, and stamps them for phones to pull.
WITH outdated AS (
    SELECT events.id, events.business_id, requests.net_payout
    FROM timeline_events AS events JOIN payment_requests AS requests ON requests.id = payment_request_id
    WHERE kind = 'payment_paid' AND paid_at IS NOT NULL AND amount <> net_payout
), counters AS (
    UPDATE businesses SET sync_counter = sync_counter + 1
    WHERE id IN (SELECT business_id FROM outdated)
    RETURNING id, sync_counter
)
UPDATE timeline_events SET amount = net_payout, sync_sequence = sync_counter
FROM outdated JOIN counters ON counters.id = outdated.business_id
WHERE timeline_events.id = outdated.id;

-- +goose Down
